import { useEffect } from 'react';
import { SECOND } from '@/domain/time/durations';
import { reportCatalogueError } from '../catalogue/startCatalogue';
import { useCatalogueStore } from '../catalogue/useCatalogue';
import { loadLazyServices } from '../core/services';
import { useOnline } from '../core/useOnline';

const PAINT_DELAY_MS = 200;
const FIRST_CARDS_TIMEOUT_MS = 3 * SECOND;

/** Preloads the lazy chunk once it can no longer delay Home's first cards. */
export function usePreloadLazyChunk(areFirstCardsPending: boolean): void {
  const attempt = useCatalogueStore((state) => state.attempt);
  const isOnline = useOnline();
  const delayMs = areFirstCardsPending ? FIRST_CARDS_TIMEOUT_MS : PAINT_DELAY_MS;

  useEffect(() => {
    const timer = setTimeout(() => loadLazyServices().catch(reportCatalogueError), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, attempt, isOnline]);
}
