import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { AppError } from '@/domain/errors/AppError';

/** Browsers reject with `AbortError` when the user dismisses the share sheet. */
function ignoreDismissal(error: Error) {
  if (error.name !== 'AbortError') throw error;
}

export async function shareMessage(message: string): Promise<'shareSheet' | 'clipboard'> {
  if (typeof navigator.share === 'function') {
    await Share.share({ message }).catch(ignoreDismissal);
    return 'shareSheet';
  }
  const isCopied = await setStringAsync(message);
  if (!isCopied) throw new AppError('sharing.errors.copyFailed');
  return 'clipboard';
}
