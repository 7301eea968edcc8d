import type { ListingSummary } from '@/domain/listings/types';
export const ContactActions = (_props: { listing: ListingSummary }) => null;
