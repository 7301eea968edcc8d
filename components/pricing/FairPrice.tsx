import type { ListingSummary } from '@/domain/listings/types';
export const FairPrice = (_props: {
  watch: Pick<
    ListingSummary,
    'brand' | 'model' | 'reference' | 'year' | 'condition' | 'box' | 'papers'
  > & { id?: string };
  priceIls: number | null;
}) => null;
