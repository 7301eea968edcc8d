import type { Listing } from '@/domain/listings/types';
export const PromotionStatus = (_props: { listing: Listing }) => null;
