import type { PickedFile } from '@/domain/media/pickedFile';

const toPickedFile = (file: File): PickedFile => ({
  uri: URL.createObjectURL(file),
  fileName: file.name,
  fileSize: file.size,
  mimeType: file.type,
});

// On web, expo-image-picker 58 rejects the whole selection if any file in it is not an image.
export const photoLibrary = {
  pickFiles(): Promise<PickedFile[]> {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });
    // Safari fires no `change` event on a detached input.
    document.body.append(input);
    return new Promise((resolve) => {
      const resolveSelection = () => {
        resolve(Array.from(input.files ?? [], toPickedFile));
        input.remove();
      };
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      input.click();
    });
  },

  readPendingFiles: async (): Promise<PickedFile[]> => [],
};
