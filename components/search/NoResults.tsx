import { isQueryTooLong, type SearchCriteria } from '@/domain/search/criteria';
import { type CriteriaPart, invertedRanges } from '@/domain/search/filterGroups';
import type { SearchResult } from '@/domain/search/searchCatalogue';
import { useT } from '@/hooks/language/useLanguage';
import { useResultCountLabel } from '@/hooks/search/useResultCountLabel';
import { SaveSearchButton } from '../saved/SaveSearchButton';
import { StateCard } from '../ui/StateCard';

interface Props {
  criteria: SearchCriteria;
  relaxation: SearchResult['relaxation'];
  onRemovePart(part: CriteriaPart): void;
}

export function NoResults({ criteria, relaxation, onRemovePart }: Props) {
  const t = useT();
  const watches = useResultCountLabel(relaxation?.total ?? 0);
  const [invertedRange] = invertedRanges(criteria.filters);

  // `SearchField` displays this error.
  if (isQueryTooLong(criteria.query)) return null;

  if (invertedRange) {
    return (
      <StateCard
        icon="alert-circle-outline"
        title={t('search.invertedRangeTitle')}
        body={t(`search.errors.invertedRange.${invertedRange}`)}
        action={{ label: t('search.clearRange'), onPress: () => onRemovePart(invertedRange) }}
      />
    );
  }

  const content = relaxation
    ? {
        body: t('search.noResults.relaxation', {
          change: t(`search.noResults.changes.${relaxation.drop}`),
          watches,
        }),
        action: {
          variant: 'outlined' as const,
          label: t('search.showResults', { watches }),
          onPress: () => onRemovePart(relaxation.drop),
        },
      }
    : { body: t('search.noResults.body') };
  return (
    <StateCard icon="search-outline" title={t('search.noResults.title')} {...content}>
      <SaveSearchButton criteria={criteria} prominent />
    </StateCard>
  );
}
