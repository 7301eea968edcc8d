import type { Listing } from '@/domain/listings/types';
export const SaleStatus = (_props: { listing: Listing }) => null;
