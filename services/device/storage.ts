import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '@/domain/errors/AppError';
import { serializeEntry, type StorageEntry, deserializeEntry } from '@/domain/storage/StorageEntry';

const PREFIX = 'mahog/';

async function write<T>(entry: StorageEntry<T>, value: T): Promise<void> {
  try {
    await AsyncStorage.setItem(PREFIX + entry.key, serializeEntry(entry, value));
  } catch (cause) {
    throw new AppError('common.errors.storageFull', {}, { cause });
  }
}

export const storage = {
  /** Resolves to null if the value is missing or unreadable. */
  async read<T>(entry: StorageEntry<T>): Promise<T | null> {
    const text = await AsyncStorage.getItem(PREFIX + entry.key).catch(() => null);
    return text === null ? null : deserializeEntry(entry, text);
  },

  /** For local-only data such as drafts. Rejects if storage is full. */
  write,

  /** For cached server data. Ignores failures. */
  writeCache: <T>(entry: StorageEntry<T>, value: T): Promise<void> =>
    write(entry, value).catch(() => undefined),

  remove: (entry: Pick<StorageEntry<unknown>, 'key'>): Promise<void> =>
    AsyncStorage.removeItem(PREFIX + entry.key),

  async removeAll(prefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX + prefix)));
  },
};
