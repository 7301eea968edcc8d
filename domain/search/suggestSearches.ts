import type { Catalogue } from '../catalogue/catalogue';
import { segmentsOf } from '../catalogue/segments';
import type { ListingSummary } from '../listings/types';
import { modelLine } from '../watches/modelKey';
import { nameKey } from '../watches/words';
import { matchesWatch } from './matcher/matchWatches';
import { parseQuery, type Reading } from './matcher/parseQuery';
import type { SearchRequest } from './searchCatalogue';
import { countMatches, leadingListings, stockOf } from './stock';

const MOST_SUGGESTIONS = 6;
const MOST_BRANDS = 2;

export interface Suggestion {
  kind: 'brand' | 'model' | 'reference';
  brand: string;
  /** Null for a brand. */
  model: string | null;
  /** Null for a brand or a model. */
  reference: string | null;
  /** What choosing it searches for. */
  query: string;
  /** How many results that gives under the current filters. */
  count: number;
  thumbUrl: string | null;
}

type Idea = Omit<Suggestion, 'count'>;

function ideaFrom(kind: Idea['kind'], listing: ListingSummary): Idea {
  const { brand, thumbUrl } = listing;
  const model = kind === 'brand' ? null : modelLine(brand, listing.model);
  const reference = kind === 'reference' ? listing.reference : null;
  const query = `${brand} ${reference ?? model ?? ''}`.trim();
  return { kind, brand, model, reference, query, thumbUrl };
}

/** A model is suggested only if the query asks for it, and not just for one of its references. */
const answers = (readings: Reading[], { kind, brand, model, reference }: Idea): boolean =>
  kind === 'reference' ? !!reference : matchesWatch(readings, { brand, model: model ?? '' });

/** Brands, then models, then references that complete the query, the best stocked first. */
export function suggestSearches(
  catalogue: Catalogue,
  { criteria, hiddenSellers = [] }: Pick<SearchRequest, 'criteria' | 'hiddenSellers'>,
): Suggestion[] {
  const readings = parseQuery(criteria.query);
  if (!readings[0]?.wordCount) return [];
  const stocks = segmentsOf(catalogue).map((at) => stockOf(at, criteria.filters, hiddenSellers));
  // Twice as many as are shown, since several may be spellings of one.
  const leaders = (by: 'name' | 'watch') =>
    leadingListings(stocks, readings, by, 2 * MOST_SUGGESTIONS);
  const names = leaders('name');

  const ideas = new Map<string, Idea>();
  for (const kind of ['brand', 'model', 'reference'] as const) {
    const most = kind === 'brand' ? MOST_BRANDS : MOST_SUGGESTIONS;
    const tried = new Set<string>();
    for (const listing of kind === 'reference' ? leaders('watch') : names) {
      if (ideas.size >= most) break;
      const idea = ideaFrom(kind, listing);
      const key = nameKey(idea.query);
      if (!tried.has(key) && !ideas.has(key) && answers(readings, idea)) ideas.set(key, idea);
      tried.add(key);
    }
    if (ideas.size === MOST_SUGGESTIONS) break;
  }
  return [...ideas.values()]
    .map((idea) => ({ ...idea, count: countMatches(stocks, parseQuery(idea.query)) }))
    .filter(({ count }) => count > 0);
}
