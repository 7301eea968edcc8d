export function useBlocksSync(): void {}
