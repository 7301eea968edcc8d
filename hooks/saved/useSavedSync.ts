export function useSavedSync(): void {}
