import { matchesQuery } from '../search/matchesQuery';
import type { IndexNames } from './types';

/** Returns the sorted keys of the models in `names` that match `query`. */
export const searchModelNames = (names: IndexNames['names'], query: string): string[] =>
  Object.entries(names)
    .filter(([, name]) => matchesQuery(query, name))
    .map(([modelKey]) => modelKey)
    .sort();
