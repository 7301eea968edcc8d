import type { ErrorCode } from '@/locales/types';
import type { ErrorValues } from '../errors/AppError';

export type StockChange =
  | { id: string; action: 'pause' | 'resume' }
  /** `priceIls` is absolute, so a retried request does not apply an adjustment twice. */
  | { id: string; action: 'reprice'; priceIls: number };

export type StockAction = StockChange['action'];

export interface StockChangeResult {
  id: string;
  error: { code: ErrorCode; values: ErrorValues } | null;
}

export interface ListingInterest {
  saveCount: number;
  offerCount: number;
}

export interface DealerCalls {
  /** Applies each change independently and returns one result per change. */
  updateStock(input: { changes: StockChange[] }): StockChangeResult[];
  /** The result is keyed by listing id and omits listings that the caller does not own. */
  countListingInterest(input: { ids: string[] }): Record<string, ListingInterest>;
}
