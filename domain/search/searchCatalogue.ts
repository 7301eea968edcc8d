import type { Catalogue } from '../catalogue/catalogue';
import type { HomeRequest } from '../catalogue/homeListings';
import { topListings, type Selection } from '../catalogue/ranking';
import { segmentsOf } from '../catalogue/segments';
import type { Condition, ListingSummary } from '../listings/types';
import type { SearchCriteria, SearchFilters, Sort } from './criteria';
import { FILTER_GROUPS, type CriteriaPart } from './filterGroups';
import { matchWatches } from './matcher/matchWatches';
import { parseQuery } from './matcher/parseQuery';
import { watchIndex } from './matcher/watchIndex';
import {
  FILTER_BITS,
  isExcluded,
  getFilterColumns,
  scanColumns,
  STATES,
  type Scan,
} from './scanColumns';
import { scanWithoutQuery } from './scanWithoutQuery';

export interface SearchRequest extends HomeRequest {
  criteria: SearchCriteria;
  sort: Sort;
}

/** Results per option, with the option's own filter left out. An option with none is absent. */
export interface FilterCounts {
  brands: ReadonlyMap<string, number>;
  cities: ReadonlyMap<string, number>;
  conditions: ReadonlyMap<Condition, number>;
  box: number;
  papers: number;
}

export interface SearchResult {
  listings: ListingSummary[];
  total: number;
  counts: FilterCounts;
  /** With no results: the one part to drop, and the results that gives. Null if no one part helps. */
  relaxation: { drop: CriteriaPart; total: number } | null;
}

type Scanned = Scan & Selection;

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const totalOf = (scans: Scanned[]) => sum(scans.map(({ positions }) => positions.length));

function countOptions(scans: Scanned[], { conditions }: SearchFilters): FilterCounts {
  function byOption<T>(pick: (scan: Scanned) => [options: readonly T[], counts: number[]]) {
    const totals = new Map<T, number>();
    for (const [options, counts] of scans.map(pick)) {
      options.forEach((option, at) => {
        if (counts[at]) totals.set(option, (totals.get(option) ?? 0) + counts[at]);
      });
    }
    return totals;
  }
  const having = (extra: 'box' | 'papers') => {
    const counted = STATES.map((state) => state[extra] && !isExcluded(conditions, state.condition));
    return sum(scans.flatMap(({ states }) => states.filter((_, at) => counted[at])));
  };
  return {
    brands: byOption((scan) => [scan.segment.columns.brands, scan.brands]),
    cities: byOption((scan) => [scan.segment.columns.cities, scan.cities]),
    conditions: byOption((scan) => [STATES.map(({ condition }) => condition), scan.states]),
    box: having('box'),
    papers: having('papers'),
  };
}

/** The query says what the buyer wants, so it goes only when no filter is to blame. */
function relax(scans: Scanned[], totalWithoutQuery: () => number): SearchResult['relaxation'] {
  const [best] = FILTER_GROUPS.map((drop) => ({
    drop,
    total: sum(scans.map(({ countsByMask }) => countsByMask[FILTER_BITS[drop]] ?? 0)),
  })).sort((a, b) => b.total - a.total);
  if (best?.total) return best;
  const total = totalWithoutQuery();
  return total > 0 ? { drop: 'query', total } : null;
}

/** Builds the indexes now, so that the first keystroke doesn't wait for them. */
export function prepareSearch(catalogue: Catalogue): void {
  for (const { columns } of segmentsOf(catalogue)) {
    watchIndex(columns);
    getFilterColumns(columns);
  }
}

export function searchCatalogue(catalogue: Catalogue, request: SearchRequest): SearchResult {
  const { criteria, hiddenSellers } = request;
  function scanSegments(query: string): Scanned[] {
    const readings = parseQuery(query);
    const matchesEverything = readings.some(({ wordCount }) => wordCount === 0);
    return segmentsOf(catalogue).map((segment) => {
      const qualities = matchWatches(readings, segment.columns);
      const scan = matchesEverything
        ? scanWithoutQuery(segment, criteria.filters, hiddenSellers)
        : scanColumns(segment, qualities, criteria.filters, hiddenSellers);
      return { ...scan, segment, qualities };
    });
  }

  const scans = scanSegments(criteria.query);
  const total = totalOf(scans);
  return {
    listings: topListings(scans, request),
    total,
    counts: countOptions(scans, criteria.filters),
    relaxation: total > 0 ? null : relax(scans, () => totalOf(scanSegments(''))),
  };
}
