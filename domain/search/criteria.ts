import type { Condition } from '../listings/types';

/** An empty list, a null bound and a false `box` or `papers` filter nothing. */
export interface SearchFilters {
  brands: string[];
  cities: string[];
  conditions: Condition[];
  minPrice: number | null;
  maxPrice: number | null;
  minYear: number | null;
  maxYear: number | null;
  box: boolean;
  papers: boolean;
}

export interface SearchCriteria {
  query: string;
  filters: SearchFilters;
}

export const SORTS = ['relevance', 'newest', 'priceAsc', 'priceDesc'] as const;
export type Sort = (typeof SORTS)[number];

export const SEARCH_LIMITS = { queryLength: 100, choices: 20 } as const;

export const NO_FILTERS: SearchFilters = {
  brands: [],
  cities: [],
  conditions: [],
  minPrice: null,
  maxPrice: null,
  minYear: null,
  maxYear: null,
  box: false,
  papers: false,
};

export const isQueryTooLong = (query: string): boolean => query.length > SEARCH_LIMITS.queryLength;
