import type { ListingContent } from '../listings/types';

/** Why the server opened a report, with the evidence that a moderator needs. */
export type SystemFinding =
  | {
      kind: 'heldRevision';
      revision: number;
      content: ListingContent;
      duplicatePhotos: { photoUrl: string; originalUrl: string; originalSellerId: string }[];
      abusiveWords: string[];
    }
  | {
      kind: 'heldSale';
      saleId: string;
      priceIls: number;
      minPriceIls: number;
      maxPriceIls: number;
    };
