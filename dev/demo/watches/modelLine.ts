import type { Condition, ListingContent } from '@/domain/listings/types';
import type { WatchDesign } from '../../pictures/design';
import type { WatchStyle } from '../../pictures/styles';

export interface DemoWatch extends Omit<ListingContent, 'photoUrls' | 'city'> {
  design: WatchDesign;
}

type Facts = [
  reference: string,
  year: number,
  condition: Condition,
  comesWith: 'full set' | 'box' | 'papers' | 'watch only',
  priceIls: number,
];

/** Returns a function that describes one watch of the line, and how it differs in looks from the rest. */
export const modelLine =
  (brand: string, model: string, style: WatchStyle) =>
  (
    [reference, year, condition, comesWith, priceIls]: Facts,
    description: string,
    looks?: Partial<WatchStyle>,
  ) => ({
    brand,
    model,
    reference,
    year,
    condition,
    box: comesWith === 'full set' || comesWith === 'box',
    papers: comesWith === 'full set' || comesWith === 'papers',
    priceIls,
    description,
    style: { ...style, ...looks },
  });
