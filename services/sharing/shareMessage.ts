import { Share } from 'react-native';

/** Android ignores `Share`'s `url` option, so `message` must contain the link. */
export async function shareMessage(message: string): Promise<'shareSheet' | 'clipboard'> {
  await Share.share({ message });
  return 'shareSheet';
}
