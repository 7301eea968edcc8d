import { useMemo } from 'react';
import { listingsByName } from '@/domain/catalogue/lookups';
import type { IndexModel } from '@/domain/pricing/types';
import { modelKey } from '@/domain/watches/modelKey';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';

/** The thumbnail of the model's newest active listing, excluding blocked sellers. */
export function useModelThumbnail({ brand, modelKey: key }: IndexModel): string | null {
  const catalogue = useCatalogue().data;
  const blockedIds = useBlockedIds();
  return useMemo(() => {
    if (!catalogue) return null;
    // Runs for every index row. Comparing `brand` first avoids normalizing the other brands' names.
    const listings = listingsByName(
      catalogue,
      (name) => name.brand === brand && modelKey(brand, name.model) === key,
    );
    return listings.find(({ sellerId }) => !blockedIds.has(sellerId))?.thumbUrl ?? null;
  }, [catalogue, brand, key, blockedIds]);
}
