import { matchesWatch, type Watch } from './matcher/matchWatches';
import { parseQuery } from './matcher/parseQuery';

/** Whether a search for `query` finds this watch: the catalogue's matcher on a table of one. */
export const matchesQuery = (query: string, watch: Watch): boolean =>
  matchesWatch(parseQuery(query), watch);
