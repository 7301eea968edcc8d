import { useMemo } from 'react';
import { listingsBySeller } from '@/domain/catalogue/lookups';
import type { ListingSummary } from '@/domain/listings/types';
import { useCurrentUserId } from '../account/useSession';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import { type Loadable, useFetch } from '../core/useSubscription';

function useSellerListings(sellerId: string): Loadable<ListingSummary[]> {
  const catalogue = useCatalogue();
  const listings = useMemo(
    () => (catalogue.data ? listingsBySeller(catalogue.data, sellerId) : []),
    [catalogue.data, sellerId],
  );
  return catalogue.status === 'ready' ? { status: 'ready', data: listings } : catalogue;
}

export function useSellerPage(sellerId: string) {
  const listings = useSellerListings(sellerId);
  const saleCount = useFetch(`sale count ${sellerId}`, ({ sellers }) =>
    sellers.countSales(sellerId),
  );
  const isOwner = useCurrentUserId() === sellerId;
  const isBlocked = useBlockedIds().has(sellerId);
  return { listings, saleCount: saleCount.data, isOwner, isBlocked };
}
