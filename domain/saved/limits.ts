export const SAVED_LIMITS = { watchCount: 500, searchCount: 50, searchNameLength: 60 } as const;
