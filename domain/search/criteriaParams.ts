import { LISTING_LIMITS } from '../listings/limits';
import { CONDITIONS } from '../listings/types';
import { nameKey } from '../watches/words';
import {
  NO_FILTERS,
  SEARCH_LIMITS,
  SORTS,
  type SearchCriteria,
  type SearchFilters,
  type Sort,
} from './criteria';

/** A search as the flat strings of a URL. Whatever is unset is left out. */
export type SearchParams = Partial<Record<'q' | 'sort' | keyof SearchFilters, string>>;

/** An "other" brand may hold the comma that separates choices. */
const escapeChoice = (choice: string) => choice.replace(/~/g, '~0').replace(/,/g, '~1');
const unescapeChoice = (choice: string) => choice.replace(/~1/g, ',').replace(/~0/g, '~');

function toText(value: SearchFilters[keyof SearchFilters]): string {
  if (Array.isArray(value)) return value.map(escapeChoice).join(',');
  return value === null || value === false ? '' : String(Number(value));
}

export function toSearchParams(
  { query, filters }: SearchCriteria,
  sort: Sort = 'relevance',
): SearchParams {
  const entries = [
    ['q', query],
    ...Object.entries(filters).map(([field, value]) => [field, toText(value)]),
    ['sort', sort === 'relevance' ? '' : sort],
  ];
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

/** Reads whatever is sound in the parameters, and leaves the rest unset. */
export function fromSearchParams(params: Partial<Record<keyof SearchParams, unknown>> = {}): {
  criteria: SearchCriteria;
  sort: Sort;
} {
  const text = (name: keyof SearchParams) => {
    const value = params[name];
    return typeof value === 'string' ? value : '';
  };
  const number = (name: keyof SearchParams) =>
    /^\d{1,9}$/.test(text(name)) ? Number(text(name)) : null;
  const choices = (name: keyof SearchParams) =>
    [...new Set(text(name).split(',').map(unescapeChoice))]
      .filter((choice) => choice !== '' && choice.length <= LISTING_LIMITS.brandLength)
      .slice(0, SEARCH_LIMITS.choices);

  const filters: SearchFilters = {
    brands: choices('brands'),
    cities: choices('cities'),
    conditions: choices('conditions').flatMap((choice) => CONDITIONS.filter((c) => c === choice)),
    minPrice: number('minPrice'),
    maxPrice: number('maxPrice'),
    minYear: number('minYear'),
    maxYear: number('maxYear'),
    box: text('box') === '1',
    papers: text('papers') === '1',
  };
  return {
    criteria: { query: text('q'), filters },
    sort: SORTS.find((sort) => sort === text('sort')) ?? 'relevance',
  };
}

const inAnyOrder = (parts: string[]): string => parts.filter(Boolean).sort().join();

/** Case, spacing, punctuation and the order of words and of choices make no difference. */
export function sameCriteria(a: SearchCriteria, b: SearchCriteria): boolean {
  const agree = (read: (criteria: SearchCriteria) => string) => read(a) === read(b);
  const fields = Object.keys(NO_FILTERS) as (keyof SearchFilters)[];
  return (
    fields.every((field) =>
      agree(({ filters }) => inAnyOrder(toText(filters[field]).split(','))),
    ) &&
    (agree(({ query }) => nameKey(query)) ||
      agree(({ query }) => inAnyOrder(query.split(/\s+/).map(nameKey))))
  );
}
