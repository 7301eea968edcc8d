import { useMemo } from 'react';
import { listingsByModelKey } from '@/domain/catalogue/listingsByModelKey';
import type { ListingSummary } from '@/domain/listings/types';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import type { Loadable } from '../core/useSubscription';

/** The active listings of `modelKey`, newest first, excluding blocked sellers. */
export function useModelListings(modelKey: string): Loadable<ListingSummary[]> {
  const catalogue = useCatalogue();
  const blockedIds = useBlockedIds();
  const listings = useMemo(() => {
    const allListings = catalogue.data ? listingsByModelKey(catalogue.data, modelKey) : [];
    return allListings.filter(({ sellerId }) => !blockedIds.has(sellerId));
  }, [catalogue.data, modelKey, blockedIds]);
  return catalogue.status === 'ready' ? { status: 'ready', data: listings } : catalogue;
}
