/** Definition of a versioned value in device storage. */
export interface StorageEntry<T> {
  key: string;
  version: number;
  /** Validates and migrates `stored` from `version`. Returns null or throws if it is corrupt. */
  parse(stored: unknown, version: number): T | null;
}

const reviveDates = (key: string, value: unknown) =>
  key.endsWith('At') && typeof value === 'string' ? new Date(value) : value;

export const serializeEntry = <T>({ version }: StorageEntry<T>, value: T): string =>
  JSON.stringify({ version, value });

/** Returns null for corrupt or newer data. Fields ending in `At` are revived as dates. */
export function deserializeEntry<T>(entry: StorageEntry<T>, text: string): T | null {
  try {
    const { version, value } = JSON.parse(text, reviveDates);
    return version <= entry.version ? entry.parse(value, version) : null;
  } catch {
    return null;
  }
}

/** Prefix of the storage keys that are deleted at sign-out. */
export const SESSION_KEY_PREFIX = 'session/';

export const getSessionKeyPrefix = (userId: string): string => `${SESSION_KEY_PREFIX}${userId}/`;
