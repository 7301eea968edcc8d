import { formatListingHeadline, type SharedListing } from '@/domain/sharing/formatListingHeadline';
import { useT } from '@/hooks/language/useLanguage';
import { useShare } from '@/hooks/sharing/useShare';
import { IconButton } from '../ui/IconButton';

/** Styled for display over a photo. */
export function ShareButton({ listing }: { listing: SharedListing }) {
  const t = useT();
  const shareListing = useShare(
    { type: 'listing', id: listing.id },
    formatListingHeadline(listing, t),
  );
  return (
    <IconButton
      icon="share-outline"
      color="onInk"
      fill="scrim"
      label={t('sharing.share')}
      onPress={shareListing}
    />
  );
}
