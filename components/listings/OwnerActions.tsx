import type { Listing } from '@/domain/listings/types';
export const OwnerActions = (_props: { listing: Listing }) => null;
