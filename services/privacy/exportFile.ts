import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const exportFile = {
  /** The file stays in the cache, because on Android the receiving app can read it later. */
  async save(fileName: string, json: string): Promise<void> {
    const file = new File(Paths.cache, fileName);
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteCachedCopy(fileName: string): Promise<void> {
    const file = new File(Paths.cache, fileName);
    if (file.exists) file.delete();
  },
};
