let objectUrl: string | null = null;

async function deleteCachedCopy(): Promise<void> {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrl = null;
}

export const exportFile = {
  async save(fileName: string, json: string): Promise<void> {
    await deleteCachedCopy();
    objectUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    const anchor = document.createElement('a');
    anchor.href = objectUrl;
    anchor.download = fileName;
    anchor.click();
  },

  deleteCachedCopy,
};
