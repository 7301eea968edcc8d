import type { Listing } from '@/domain/listings/types';
import { Stack } from '../ui/Stack';
import { AverageComparison } from './AverageComparison';
import { FairPrice } from './FairPrice';
import { PriceHistory } from './PriceHistory';

export function PriceInsights({ listing }: { listing: Listing }) {
  const priceIls = listing.status === 'sold' ? listing.soldPriceIls : listing.priceIls;
  return (
    <Stack gap="sm">
      <FairPrice watch={listing} priceIls={priceIls} />
      <AverageComparison modelKey={listing.modelKey} priceIls={priceIls} />
      <PriceHistory listing={listing} />
    </Stack>
  );
}
