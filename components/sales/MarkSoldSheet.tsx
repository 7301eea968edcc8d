import type { Listing } from '@/domain/listings/types';
export const MarkSoldSheet = (_props: {
  listing: Listing;
  onClose(): void;
  onDeleteInstead(): void;
}) => null;
