import { File, Paths } from 'expo-file-system';

/** File-backed cache for values that exceed AsyncStorage's size limits. */
export const largeCache = {
  read: async (name: string): Promise<string | undefined> => new File(Paths.cache, name).text(),
  write: async (name: string, text: string): Promise<void> =>
    new File(Paths.cache, name).write(text),
};
