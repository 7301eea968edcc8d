import { useEffect } from 'react';
import { create } from 'zustand';
import type { Listing } from '@/domain/listings/types';
import { filterVisibleSales } from '@/domain/sales/soldListing';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { loadLazyServices } from '../core/services';
import { useInForeground } from '../core/useInForeground';
import { useOnline } from '../core/useOnline';

const LATEST_SALES_COUNT = 10;

const useLatestSalesStore = create<{ listings: Listing[] }>(() => ({ listings: [] }));

export async function refreshLatestSales(): Promise<void> {
  try {
    const { sales } = await loadLazyServices();
    useLatestSalesStore.setState({ listings: await sales.readRecentlySold(LATEST_SALES_COUNT) });
  } catch {
    // The rail is optional content: after an error it keeps its previous listings.
  }
}

/** Loads Home's rail at launch, so that it has its full height before it scrolls into view. */
export function useLatestSalesSync(): void {
  const isOnline = useOnline();
  const isInForeground = useInForeground();
  useEffect(() => {
    if (isOnline && isInForeground) void refreshLatestSales();
  }, [isOnline, isInForeground]);
}

export function useLatestSales(): Listing[] {
  const listings = useLatestSalesStore((state) => state.listings);
  return filterVisibleSales(listings, useBlockedIds());
}
