import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Catalogue } from '@/domain/catalogue/catalogue';
import { AppError } from '@/domain/errors/AppError';
import type { Loadable } from '../core/useSubscription';
import { useOnline } from '../core/useOnline';

interface CatalogueState {
  catalogue: Catalogue | null;
  /** False while `catalogue` holds only the first page. */
  isComplete: boolean;
  /** True once the row listener has caught up with the server. */
  isConfirmed: boolean;
  error: AppError | null;
  attempt: number;
}

export const useCatalogueStore = create<CatalogueState>(() => ({
  catalogue: null,
  isComplete: false,
  isConfirmed: false,
  error: null,
  attempt: 0,
}));

const retry = () =>
  useCatalogueStore.setState(({ attempt }) => ({ error: null, attempt: attempt + 1 }));

export const hasListings = ({ columns, rows }: Catalogue) =>
  columns.listings.id.length > 0 || [...rows.values()].some(({ summary }) => summary);

/**
 * The catalogue of active listings. An empty one is reported only after server confirmation. With
 * `scope: 'firstPage'`, a partial catalogue counts as ready.
 */
export function useCatalogue(scope: 'full' | 'firstPage' = 'full'): Loadable<Catalogue> {
  const { catalogue, isComplete, isConfirmed, error } = useCatalogueStore(
    useShallow((state) => state),
  );
  const isOnline = useOnline();
  if (
    catalogue &&
    (isComplete || scope === 'firstPage') &&
    (isConfirmed || hasListings(catalogue))
  ) {
    return { status: 'ready', data: catalogue };
  }
  if (!isOnline) return { status: 'failed', error: new AppError('common.errors.offline'), retry };
  return error ? { status: 'failed', error, retry } : { status: 'loading' };
}
