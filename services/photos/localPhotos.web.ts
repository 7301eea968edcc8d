import { del, get, keys, set } from 'idb-keyval';

const objectUrls = new Map<string, string>();

async function deleteFile(path: string): Promise<void> {
  const objectUrl = objectUrls.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrls.delete(path);
  await del(path);
}

export const localPhotos = {
  async saveFile(temporaryUri: string, path: string): Promise<void> {
    // Safari's private mode cannot store a `Blob` in IndexedDB.
    await set(path, await (await fetch(temporaryUri)).arrayBuffer());
    objectUrls.set(path, temporaryUri);
  },

  async readUri(path: string): Promise<string | null> {
    const cachedUrl = objectUrls.get(path);
    if (cachedUrl) return cachedUrl;
    const bytes = await get<ArrayBuffer>(path);
    if (!bytes) return null;
    const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    objectUrls.set(path, objectUrl);
    return objectUrl;
  },

  deleteFile,

  async deleteDirectory(directory: string): Promise<void> {
    const paths = await keys<string>();
    await Promise.all(paths.filter((path) => path.startsWith(directory)).map(deleteFile));
  },
};
