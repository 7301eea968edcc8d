import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '@/domain/errors/AppError';
import type { PickedFile } from '@/domain/media/pickedFile';

export const photoLibrary = {
  /** Some Android pickers ignore `selectionLimit`, so the caller must enforce it too. */
  async pickFiles(selectionLimit: number): Promise<PickedFile[]> {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) throw new AppError('sell.errors.permission.library');
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets ?? [];
  },

  /** Returns the selection that was lost when Android killed the app behind the picker. */
  async readPendingFiles(): Promise<PickedFile[]> {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []) : [];
  },
};
