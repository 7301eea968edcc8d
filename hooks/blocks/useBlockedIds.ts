const NOBODY: ReadonlySet<string> = new Set();

export const useBlockedIds = (): ReadonlySet<string> => NOBODY;
