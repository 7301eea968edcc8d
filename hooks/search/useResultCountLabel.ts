import { formatNumber } from '@/domain/money/formatShekels';
import { useT } from '../language/useLanguage';

/** Formats `count` as "1 watch" or "1,250 watches". */
export function useResultCountLabel(count: number): string {
  return useT()('search.resultCount', { count, total: formatNumber(count) });
}
