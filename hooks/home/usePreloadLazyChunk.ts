import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/time/durations';
import { reportCatalogueError } from '../catalogue/startCatalogue';
import { hasListings, useCatalogueStore } from '../catalogue/useCatalogue';
import { loadLazyServices } from '../core/services';
import { useOnline } from '../core/useOnline';

const PAINT_DELAY_MS = 200;
const FIRST_CARDS_TIMEOUT_MS = 3 * SECOND;

/**
 * Preloads the lazy chunk once it can no longer delay Home's first cards. Returns the callback
 * that the list must call after rendering them.
 */
export function usePreloadLazyChunk(): () => void {
  const [hasRenderedCards, setHasRenderedCards] = useState(false);
  const hasNoCards = useCatalogueStore(({ catalogue, error }) =>
    catalogue ? !hasListings(catalogue) : error !== null,
  );
  const attempt = useCatalogueStore((state) => state.attempt);
  const isOnline = useOnline();
  const delayMs = hasRenderedCards || hasNoCards ? PAINT_DELAY_MS : FIRST_CARDS_TIMEOUT_MS;

  useEffect(() => {
    const timer = setTimeout(() => loadLazyServices().catch(reportCatalogueError), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, attempt, isOnline]);

  return () => setHasRenderedCards(true);
}
