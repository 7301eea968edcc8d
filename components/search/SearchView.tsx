import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/metrics';
import { type CriteriaPart, withoutPart } from '@/domain/search/filterGroups';
import { useT } from '@/hooks/language/useLanguage';
import { EMPTY_RESULT, useSearchResults } from '@/hooks/search/useSearchResults';
import { useSearchState } from '@/hooks/search/useSearchState';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { useLayout } from '@/hooks/theme/useLayout';
import type { TabRoutes } from '@/types/navigation';
import { SkeletonCards } from '../cards/CardRow';
import { Column } from '../layout/Column';
import { AsyncContent } from '../ui/AsyncContent';
import { Stack } from '../ui/Stack';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { FilterColumn } from './FilterColumn';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { ResultsToolbar } from './ResultsToolbar';
import { SearchField } from './SearchField';

export function SearchView({ params }: { params: TabRoutes['Search'] }) {
  const t = useT();
  const { wide } = useLayout();
  const paddingTop = useSafeAreaInsets().top + (wide ? space.lg : space.ms);
  const { criteria, sort, changeQuery, commitQuery, changeFilters, changeSort } =
    useSearchState(params);
  const { result, searchKey, loadMore } = useSearchResults(criteria, sort);
  usePageTitle(t('common.nav.search'));

  const { query, filters } = criteria;
  const { listings, total, counts } = result.data ?? EMPTY_RESULT;
  const columnCount = wide ? 3 : 2;

  function submitQuery(newQuery: string) {
    changeQuery(newQuery);
    commitQuery();
  }

  function removePart(part: CriteriaPart) {
    if (part === 'query') submitQuery('');
    else changeFilters(withoutPart(criteria, part).filters);
  }

  return (
    <Column fill gap="lg" style={[styles.columns, { paddingTop }]}>
      {wide && <FilterColumn filters={filters} counts={counts} onChange={changeFilters} />}
      <Stack fill gap="sm">
        <SearchField
          testID="search-input"
          variant="screen"
          query={query}
          filters={filters}
          resultCount={total}
          onChange={changeQuery}
          onSubmit={submitQuery}
          onBlur={commitQuery}
          outerAction={
            !wide && (
              <FilterButton
                filters={filters}
                counts={counts}
                resultCount={total}
                onChange={changeFilters}
              />
            )
          }
        />
        <FilterChips filters={filters} onChange={changeFilters} />
        <ResultsToolbar
          criteria={criteria}
          sort={sort}
          resultCount={result.data?.total}
          onChangeSort={changeSort}
        />
        <ResultList
          listings={listings}
          columnCount={columnCount}
          searchKey={searchKey}
          onEndReached={loadMore}
          emptyState={
            <AsyncContent
              value={result}
              loading={<SkeletonCards columns={columnCount} />}
              empty={null}
            >
              {({ relaxation }) => (
                <NoResults criteria={criteria} relaxation={relaxation} onRemovePart={removePart} />
              )}
            </AsyncContent>
          }
        />
      </Stack>
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
