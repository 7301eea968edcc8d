import type { Listing } from '@/domain/listings/types';
export const PriceInsights = (_props: { listing: Listing }) => null;
