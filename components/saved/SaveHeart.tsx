import type { ListingSummary } from '@/domain/listings/types';
export const SaveHeart = (_props: { listing: ListingSummary; circled?: boolean }) => null;
