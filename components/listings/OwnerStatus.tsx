import type { Listing } from '@/domain/listings/types';
export const OwnerStatus = (_props: { listing: Listing }) => null;
