import type { ListingContent } from '@/domain/listings/types';

export const SUBMARINER: Omit<ListingContent, 'photoUrls'> = {
  brand: 'Rolex',
  model: 'Submariner',
  reference: '126610LN',
  year: 2021,
  condition: 'excellent',
  box: true,
  papers: true,
  priceIls: 45_000,
  city: 'tel-aviv',
  description: 'Full set, never polished.',
};
