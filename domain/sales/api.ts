import type { SaleStatus } from './types';

export interface SalesCalls {
  /** A null `soldPriceIls` leaves the final price undisclosed. */
  markSold(input: { listingId: string; soldPriceIls: number | null }): { status: SaleStatus };
  undoSale(input: { listingId: string }): void;
}
