import type { OwnedListing } from '../listings/review';
import type { Listing } from '../listings/types';
import type { StockAction, StockChange, StockChangeResult } from './api';
import { adjustPrice, type PriceAdjustment, validateNewPrice } from './priceAdjustment';

export interface BulkRow extends OwnedListing {
  /** Null while a reprice has no valid adjustment. */
  change: StockChange | null;
  /** `checking` means that the new price awaits the safety check. */
  status: 'planned' | 'checking' | 'done' | 'failed';
  error: StockChangeResult['error'];
}

/** Builds the preview of `action` for `item`. */
export function planBulkRow(
  item: OwnedListing,
  action: StockAction,
  adjustment: PriceAdjustment | null,
): BulkRow {
  const { id } = item.listing;
  const row: BulkRow = { ...item, change: null, status: 'planned', error: null };
  if (action !== 'reprice') return { ...row, change: { id, action } };
  if (!adjustment) return row;
  const priceIls = adjustPrice(item.listing.priceIls, adjustment);
  const error = validateNewPrice(priceIls);
  return { ...row, change: { id, action, priceIls }, status: error ? 'failed' : 'planned', error };
}

/** Advances `row` with the server's `result` and the current state of its listing. */
export function applyBulkResult(
  row: BulkRow,
  result: StockChangeResult | undefined,
  currentListing: Listing | undefined,
): BulkRow {
  if (!result) return row;
  if (result.error) return { ...row, status: 'failed', error: result.error };
  if (row.change?.action !== 'reprice' || currentListing?.priceIls === row.change.priceIls) {
    return { ...row, status: 'done' };
  }
  const status = currentListing?.status;
  if (status === 'active' || status === 'paused') return { ...row, status: 'checking' };
  const code = status ? (`listings.errors.status.${status}` as const) : 'common.errors.notFound';
  return { ...row, status: 'failed', error: { code, values: {} } };
}
