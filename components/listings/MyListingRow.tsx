import type { ReactNode } from 'react';
import type { ListingInterest } from '@/domain/dealer/api';
import type { OwnedListing } from '@/domain/listings/review';
import { listingTitle } from '@/domain/listings/title';
import { formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { ListingRow } from '../cards/ListingRow';
import { InterestCounts } from '../dealer/InterestCounts';
import { Divider, Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ListingIdentifiers } from './ListingIdentifiers';
import { OwnerToolbar } from './OwnerToolbar';
import { StatusDetails } from './StatusDetails';

interface Props {
  item: OwnedListing;
  interest?: ListingInterest;
  /** Rendered above the actions. */
  children?: ReactNode;
}

export function MyListingRow({ item, interest, children }: Props) {
  const t = useT();
  const { listing, review } = item;
  return (
    // The list recycles rows. The key resets open sheets and busy states for another listing.
    <Panel key={listing.id} testID="my-listing-row" padding="ms" gap="ms">
      <ListingRow
        title={listingTitle(listing)}
        thumbUrl={listing.thumbUrl ?? listing.photoUrls[0] ?? null}
        onPress={() => openScreen('Listing', { id: listing.id })}
      >
        <ListingIdentifiers {...item} />
        <Row wrap>
          <Text variant="price">{formatShekels(listing.soldPriceIls ?? listing.priceIls)}</Text>
          {listing.hasDeal && listing.status !== 'sold' && (
            <Pill tone="success" icon="checkmark-circle" label={t('detail.dealAgreed')} />
          )}
        </Row>
        {interest && <InterestCounts {...interest} />}
      </ListingRow>
      <StatusDetails listing={listing} review={review} />
      {children}
      <Divider />
      <OwnerToolbar listing={listing} />
    </Panel>
  );
}
