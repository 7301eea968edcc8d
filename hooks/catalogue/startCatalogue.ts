import { type Catalogue, mergeRows } from '@/domain/catalogue/catalogue';
import { sharesHistory } from '@/domain/catalogue/freshness';
import { recentRowsEntry } from '@/domain/catalogue/recentRowsEntry';
import { toAppError } from '@/domain/errors/toAppError';
import { getServices } from '../core/services';
import { useCatalogueStore } from './useCatalogue';

interface InitialSnapshots {
  cached: Catalogue | null;
  firstPage: Catalogue | null;
}

let initialLoad: Promise<InitialSnapshots> | undefined;

export function reportCatalogueError(error: unknown): null {
  useCatalogueStore.setState({ error: toAppError(error) });
  return null;
}

/** Shows `firstPage` without waiting for a slower cache read. */
function showIfStoreIsEmpty(firstPage: Catalogue): Catalogue {
  if (!useCatalogueStore.getState().catalogue) useCatalogueStore.setState({ catalogue: firstPage });
  return firstPage;
}

async function loadInitialSnapshots(): Promise<InitialSnapshots> {
  const { snapshots, storage } = getServices();
  const download = snapshots.downloadFirstPage().then(showIfStoreIsEmpty, reportCatalogueError);
  const [cached, rows] = await Promise.all([snapshots.readCached(), storage.read(recentRowsEntry)]);
  if (cached)
    useCatalogueStore.setState({ catalogue: mergeRows(cached, rows ?? []), isComplete: true });

  const firstPage = await download;
  if (firstPage && !(cached && sharesHistory(cached, firstPage))) {
    useCatalogueStore.setState({ catalogue: firstPage, isComplete: false });
    return { cached: null, firstPage };
  }
  return { cached, firstPage };
}

/** Loads the cached snapshot, or the server's first page, into the store. Memoized. */
export const startCatalogue = (): Promise<InitialSnapshots> =>
  (initialLoad ??= loadInitialSnapshots());
