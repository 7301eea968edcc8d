import { useEffect } from 'react';
import { type Catalogue, mergeRows, rowsNeededFrom } from '@/domain/catalogue/catalogue';
import { canUpdateIncrementally } from '@/domain/catalogue/freshness';
import { MAX_CACHED_ROWS, recentRowsEntry } from '@/domain/catalogue/recentRowsEntry';
import type { Unsubscribe } from '@/types/Observer';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import { getServices } from '../core/services';
import { useInForeground } from '../core/useInForeground';
import { useOnline } from '../core/useOnline';
import { reportCatalogueError, startCatalogue } from './startCatalogue';
import { useCatalogueStore } from './useCatalogue';

/** The full snapshot in use, excluding newer rows. Undefined until the first sync. */
let currentSnapshot: Catalogue | null | undefined;

async function selectSnapshot(isUsable: typeof canUpdateIncrementally): Promise<Catalogue> {
  const { snapshots } = getServices();
  const initial = currentSnapshot === undefined ? await startCatalogue() : null;
  currentSnapshot ??= initial?.cached ?? null;
  try {
    const firstPage = initial?.firstPage ?? (await snapshots.downloadFirstPage());
    if (!currentSnapshot || !isUsable(currentSnapshot, firstPage))
      currentSnapshot = await snapshots.downloadFullSnapshot(firstPage);
  } catch (error) {
    // Rows come from Firestore, so a cached snapshot can be updated while Functions is down.
    if (!currentSnapshot) throw error;
  }
  return currentSnapshot;
}

const isCurrent: typeof canUpdateIncrementally = (cached, firstPage) =>
  cached.asOf.getTime() === firstPage.asOf.getTime();

function watchRows(snapshot: Catalogue, onOverflow: () => void): Unsubscribe {
  let catalogue = snapshot;
  return subscribeWhenLoaded(
    (services) =>
      services.catalogue.watchRows(rowsNeededFrom(snapshot), {
        error: reportCatalogueError,
        next({ rows, hasMore }) {
          catalogue = mergeRows(catalogue, rows);
          useCatalogueStore.setState({
            catalogue,
            isComplete: true,
            isConfirmed: !hasMore,
            error: null,
          });
          if (hasMore) onOverflow();
          void getServices().storage.writeCache(
            recentRowsEntry,
            [...catalogue.rows.values()].slice(-MAX_CACHED_ROWS),
          );
        },
      }),
    reportCatalogueError,
  );
}

function startSync(): Unsubscribe {
  let isStopped = false;
  let subscription: { snapshot: Catalogue; stop: Unsubscribe } | undefined;

  function applySnapshot(snapshot: Catalogue) {
    if (isStopped || snapshot === subscription?.snapshot) return;
    subscription?.stop();
    if (!useCatalogueStore.getState().isComplete)
      useCatalogueStore.setState({ catalogue: snapshot, isComplete: true });
    subscription = { snapshot, stop: watchRows(snapshot, () => refreshSnapshot(isCurrent)) };
  }
  const refreshSnapshot = (isUsable: typeof canUpdateIncrementally) =>
    void selectSnapshot(isUsable).then(applySnapshot, reportCatalogueError);

  refreshSnapshot(canUpdateIncrementally);
  return () => {
    isStopped = true;
    subscription?.stop();
  };
}

/** Keeps the catalogue synchronized while the app is online and in the foreground. */
export function useCatalogueSync(): void {
  const isOnline = useOnline();
  const isInForeground = useInForeground();
  const attempt = useCatalogueStore((state) => state.attempt);
  useEffect(
    () => (isOnline && isInForeground ? startSync() : undefined),
    [isOnline, isInForeground, attempt],
  );
}
