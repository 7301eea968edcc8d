import type { EditableListing } from '@/domain/listings/review';
import { type Loadable, useFetch } from '../core/useSubscription';

/** The data is null if listing `id` is missing or belongs to another user. */
export const useEditableListing = (id: string): Loadable<EditableListing | null> =>
  useFetch(`editable ${id}`, ({ listings }) => listings.readEditableListing(id));
