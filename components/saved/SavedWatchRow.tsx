import { formatPriceChange, formatShekels } from '@/domain/money/formatShekels';
import { useListingFacts } from '@/hooks/detail/useListingFacts';
import { useT } from '@/hooks/language/useLanguage';
import type { ListingWithStatus } from '@/hooks/saved/useListingLookup';
import { enqueueWatchChange } from '@/hooks/saved/useSavedStore';
import type { SavedWatchItem } from '@/hooks/saved/useSavedWatches';
import { openScreen } from '@/hooks/shell/navigation';
import { ListingRow } from '../cards/ListingRow';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface DetailsProps {
  listing: ListingWithStatus;
  priceAtSaveIls: number;
}

function ListingDetails({ listing, priceAtSaveIls }: DetailsProps) {
  const t = useT();
  const facts = useListingFacts(listing);
  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {facts}
      </Text>
      {listing.status === 'sold' ? (
        <Pill label={t('common.sold')} />
      ) : (
        <Row wrap>
          <Text variant="price">{formatShekels(listing.priceIls)}</Text>
          {listing.priceIls < priceAtSaveIls && (
            <Pill
              tone="success"
              icon="trending-down"
              label={formatPriceChange(priceAtSaveIls, listing.priceIls)}
            />
          )}
        </Row>
      )}
    </>
  );
}

export function SavedWatchRow({ watch, listing }: SavedWatchItem) {
  const t = useT();
  return (
    <ListingRow
      testID="saved-watch"
      title={watch.title}
      thumbUrl={listing?.thumbUrl ?? null}
      onPress={() => openScreen('Listing', { id: watch.listingId })}
      end={
        <IconButton
          icon="heart"
          color="accentText"
          label={t('saved.removeWatch', { title: watch.title })}
          onPress={() => enqueueWatchChange({ watch, isSaved: false })}
        />
      }
    >
      {listing && <ListingDetails listing={listing} priceAtSaveIls={watch.priceAtSaveIls} />}
      {listing === null && <Pill label={t('common.gone')} />}
    </ListingRow>
  );
}
