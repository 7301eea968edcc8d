import { buildCriteriaLabels, type CriteriaLabel } from '@/domain/search/buildCriteriaLabels';
import type { SearchCriteria } from '@/domain/search/criteria';
import { useLanguage, useT } from '../language/useLanguage';

/** Returns a function that labels each active filter. The query text gets no label. */
export function useCriteriaLabels(): (
  criteria: Pick<SearchCriteria, 'filters'>,
) => CriteriaLabel[] {
  const t = useT();
  const language = useLanguage();
  return ({ filters }) => buildCriteriaLabels(filters, language, t);
}
