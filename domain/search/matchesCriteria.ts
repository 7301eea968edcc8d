import { toColumns } from '../catalogue/columns';
import type { ListingSummary } from '../listings/types';
import type { SearchCriteria } from './criteria';
import { matchesQuery } from './matchesQuery';
import { scanColumns } from './scanColumns';

/** Whether a search finds this listing: the catalogue's own scan and matcher, on one listing. */
export function matchesCriteria(
  { query, filters }: SearchCriteria,
  summary: ListingSummary,
): boolean {
  const alone = { columns: toColumns([{ summary, version: 0 }]), replaced: Uint8Array.of(0) };
  const { positions } = scanColumns(alone, Uint8Array.of(1), filters);
  return positions.length > 0 && matchesQuery(query, summary);
}
