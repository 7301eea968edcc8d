import type { User } from '@/domain/account/types';
import { useT } from '@/hooks/language/useLanguage';
import { useShare } from '@/hooks/sharing/useShare';
import { IconButton } from '../ui/IconButton';

export function ShareSellerButton({ seller }: { seller: User }) {
  const t = useT();
  const headline = t('sharing.sellerHeadline', { name: seller.displayName });
  const shareSeller = useShare({ type: 'seller', id: seller.id }, headline);
  return (
    <IconButton
      icon="share-outline"
      fill="panel"
      label={t('sharing.share')}
      onPress={shareSeller}
    />
  );
}
