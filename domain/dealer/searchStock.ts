import type { OwnedListing } from '../listings/review';
import { matchesWatch } from '../search/matcher/matchWatches';
import { parseQuery } from '../search/matcher/parseQuery';

const normalizeStockNumber = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Keeps the `items` that match `text` as in the marketplace search, or by stock number. */
export function searchStock(items: OwnedListing[], text: string): OwnedListing[] {
  const stockQuery = normalizeStockNumber(text);
  if (stockQuery === '') return items;
  const watchQuery = parseQuery(text);
  return items.filter(
    ({ listing, review }) =>
      normalizeStockNumber(review.stockNumber ?? '').includes(stockQuery) ||
      matchesWatch(watchQuery, listing),
  );
}
