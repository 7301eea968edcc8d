export const MAX_BLOCK_COUNT = 1_000;
