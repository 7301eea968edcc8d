import type { ListingSummary } from '@/domain/listings/types';
export const ShareButton = (_props: { listing: ListingSummary }) => null;
