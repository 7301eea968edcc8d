import { useMemo } from 'react';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import { searchModelNames } from '@/domain/pricing/searchModelNames';
import type { IndexModel } from '@/domain/pricing/types';
import { useDebouncedValue } from '../core/useDebouncedValue';
import { usePagedSubscription } from '../core/usePagedSubscription';
import { type Loadable, useFetch, useSubscription } from '../core/useSubscription';

const PAGE_SIZE = 30;
const SEARCH_DELAY_MS = 250;

interface PriceIndex {
  models: Loadable<IndexModel[]>;
  /** True when a search matches more models than it returns. */
  isTruncated: boolean;
  loadMore?(): void;
}

function useTopModels(): PriceIndex {
  const { items, loadMore } = usePagedSubscription<IndexModel>(
    'top models',
    PAGE_SIZE,
    ({ pricing }, maxCount, observer) => pricing.watchTopModels(maxCount, observer),
  );
  return { models: items, isTruncated: false, loadMore };
}

/** Searches the model names on the device, then subscribes to the matching models only. */
function useMatchingModels(query: string): PriceIndex {
  const names = useFetch(query ? 'model names' : null, ({ pricing }) => pricing.readModelNames());
  const matchingKeys = useMemo(
    () => searchModelNames(names.data ?? {}, query),
    [names.data, query],
  );
  const modelKeys = matchingKeys.slice(0, INDEX_LIMITS.maxSearchResultCount);
  const isTruncated = modelKeys.length < matchingKeys.length;
  const models = useSubscription<IndexModel[]>(
    modelKeys.length > 0 ? modelKeys.join() : null,
    ({ pricing }, observer) => pricing.watchModels(modelKeys, observer),
  );

  if (names.status !== 'ready') return { models: names, isTruncated };
  if (modelKeys.length === 0) return { models: { status: 'ready', data: [] }, isTruncated };
  if (models.status !== 'ready') return { models, isTruncated };
  const data = [...models.data].sort((first, second) => second.salesCount - first.salesCount);
  return { models: { status: 'ready', data }, isTruncated };
}

/** The models that match `searchText`, or all models in pages while it is blank. */
export function usePriceIndex(searchText: string): PriceIndex & { isSearching: boolean } {
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const topModels = useTopModels();
  const matchingModels = useMatchingModels(query);
  return query ? { ...matchingModels, isSearching: true } : { ...topModels, isSearching: false };
}
