import { Directory, File, Paths } from 'expo-file-system';

// Drafts store relative paths, because the document directory moves when iOS updates the app.
const getFile = (path: string) => new File(Paths.document, path);

/** Persistent storage for the photos of drafts. */
export const localPhotos = {
  async saveFile(temporaryUri: string, path: string): Promise<void> {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination);
  },

  async readUri(path: string): Promise<string | null> {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async deleteFile(path: string): Promise<void> {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path: string): Promise<void> {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
