import fc from 'fast-check';
import { snapshotOf, SYNTHETIC_NOW, syntheticListings } from '@/bench/support/syntheticListings';
import { mergeRows } from '../catalogue/catalogue';
import { decodeSnapshot } from '../catalogue/decodeSnapshot';
import { CONDITIONS } from '../listings/types';
import { brandName, spellings } from '../watches/brands';
import { findBrand } from '../watches/names';
import { NICKNAMES } from '../watches/nicknames';
import { criteriaKeys, listingKeys } from './alertKeys';
import { NO_FILTERS, SEARCH_LIMITS, SORTS } from './criteria';
import { fromSearchParams, toSearchParams } from './criteriaParams';
import { withoutPart } from './filterGroups';
import { parseQuery } from './matcher/parseQuery';
import { matchesCriteria } from './matchesCriteria';
import { matchesQuery } from './matchesQuery';
import { searchCatalogue } from './searchCatalogue';
import { suggestSearches } from './suggestSearches';

const now = SYNTHETIC_NOW;
const ODD = [
  { brand: 'אדי', model: 'צלילה כחול', reference: 'דגם 7' },
  { brand: 'Doxa', model: 'Sub 300T', reference: '007' },
  { brand: 'rolex', model: 'GMT-Master II Pepsi', reference: 'Ref. 16710' },
  { brand: '★', model: '☆', reference: '-' },
  { brand: 'Oris', model: 'alpha bravo charlie delta echo foxtrot golf hotel india kilo' },
];
const listings = syntheticListings(150, 7).map((listing, at) => ({ ...listing, ...ODD[at] }));
const catalogue = mergeRows(
  decodeSnapshot(snapshotOf(listings.slice(0, 120))),
  listings.slice(100).map((summary) => ({ id: summary.id, version: 2, changedAt: now, summary })),
);
const search = (criteria, more) =>
  searchCatalogue(catalogue, { criteria, sort: 'relevance', now, limit: Infinity, ...more });
const ids = (list) => list.map(({ id }) => id).sort();

const phrasesFor = ({ brand, model, reference }) => [
  ...[brand, brandName(brand, 'he'), model, ...model.split(' '), reference ?? 'ref', 'רםךקס'],
  ...(findBrand(brand)?.models.filter(({ name }) => model.startsWith(name)) ?? []).flatMap(
    spellings,
  ),
  ...NICKNAMES.filter(({ references }) => references.includes(reference)).flatMap((n) => n.names),
];
const MANGLES = [
  (text) => text,
  (text) => text.replaceAll(' ', ''),
  (text, at) => text.slice(0, at + 1),
  (text, at) => text.slice(0, at) + text.slice(at + 1),
];
/** One or two ways of naming some listing, each whole, joined, unfinished or missing a letter. */
const queries = fc
  .constantFrom(...listings, ...ODD, ...ODD)
  .chain((listing) =>
    fc
      .array(
        fc.tuple(fc.constantFrom(...phrasesFor(listing)), fc.constantFrom(...MANGLES), fc.nat(9)),
        { minLength: 1, maxLength: 2 },
      )
      .map((parts) => parts.map(([text, mangle, at]) => mangle(text, at)).join(' ')),
  );
const some = (values) => fc.uniqueArray(fc.constantFrom(...values), { maxLength: 3 });
const [price, year] = [fc.nat(300_000), fc.integer({ min: 1990, max: 2027 })];
const filterFields = {
  brands: some(listings.map(({ brand }) => brand)),
  cities: some(listings.map(({ city }) => city)),
  conditions: some(CONDITIONS),
  ...{ minPrice: price, maxPrice: price, minYear: year, maxYear: year },
  ...{ box: fc.boolean(), papers: fc.boolean() },
};
const filters = fc
  .tuple(fc.record(filterFields), some(Object.keys(filterFields)))
  .map(([all, set]) => ({ ...NO_FILTERS, ...Object.fromEntries(set.map((f) => [f, all[f]])) }));
const criterias = fc.record({ query: fc.option(queries, { nil: '' }), filters });

const passes = (f, l) =>
  [
    [f.brands, l.brand],
    [f.cities, l.city],
    [f.conditions, l.condition],
  ].every(([chosen, value]) => chosen.length === 0 || chosen.includes(value)) &&
  l.priceIls >= (f.minPrice ?? 0) &&
  l.priceIls <= (f.maxPrice ?? Infinity) &&
  (f.minYear === null || (l.year !== null && l.year >= f.minYear)) &&
  (f.maxYear === null || (l.year !== null && l.year <= f.maxYear)) &&
  (l.box || !f.box) &&
  (l.papers || !f.papers);

test('results and counts agree with matchesQuery and matchesCriteria, one listing at a time', () => {
  const hiddenSellers = [listings[9].sellerId];
  const shown = listings.filter(({ sellerId }) => !hiddenSellers.includes(sellerId));
  fc.assert(
    fc.property(criterias, (criteria) => {
      const named = shown.filter((listing) => matchesQuery(criteria.query, listing));
      const under = (change) => named.filter((l) => passes({ ...criteria.filters, ...change }, l));
      const { listings: found, total, counts, relaxation } = search(criteria, { hiddenSellers });

      expect(ids(found)).toEqual(ids(under({})));
      expect(ids(found)).toEqual(ids(shown.filter((l) => matchesCriteria(criteria, l))));
      expect(total).toBe(found.length);
      expect(counts.box).toBe(under({ box: true }).length);
      expect(counts.papers).toBe(under({ papers: true }).length);
      for (const [group, field] of Object.entries({
        brands: 'brand',
        cities: 'city',
        conditions: 'condition',
      })) {
        const tally = new Map();
        for (const l of under({ [group]: [] })) tally.set(l[field], (tally.get(l[field]) ?? 0) + 1);
        expect(counts[group]).toEqual(tally);
      }
      if (relaxation) {
        const relaxed = withoutPart(criteria, relaxation.drop);
        expect(search(relaxed, { hiddenSellers }).total).toBe(relaxation.total);
      }
    }),
    { seed: 1, numRuns: 120 },
  );
});

test('a suggestion counts what choosing it finds', () => {
  fc.assert(
    fc.property(criterias, (criteria) => {
      const suggestions = suggestSearches(catalogue, { criteria });
      expect(suggestions.length).toBeLessThanOrEqual(6);
      for (const { query, count } of suggestions) {
        expect(search({ ...criteria, query }).total).toBe(count);
      }
    }),
    { seed: 2 },
  );
});

test.each(SORTS)('45 listings at one price and time each appear once by %s', (sort) => {
  const same = listings.slice(0, 45).map((l) => ({ ...l, priceIls: 9_000, createdAt: now }));
  const tied = decodeSnapshot(snapshotOf(same));
  const criteria = { query: '', filters: NO_FILTERS };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50 }), (page) => {
      const seen = [];
      for (let limit = page; limit < 45 + page; limit += page) {
        seen.push(
          ...searchCatalogue(tied, { criteria, sort, now, limit }).listings.slice(seen.length),
        );
      }
      expect(ids(seen)).toEqual(ids(same));
    }),
    { seed: 3, numRuns: 25 },
  );
});

describe('alert keys', () => {
  const keysById = new Map(listings.map((listing) => [listing.id, listingKeys(listing)]));
  const sharing = (keys) => (listing) => keysById.get(listing.id).some((key) => keys.includes(key));

  test('a search shares one with every listing that it finds', () => {
    expect(Math.max(...[...keysById.values()].map(({ length }) => length))).toBeLessThanOrEqual(30);
    fc.assert(
      fc.property(criterias, (criteria) => {
        const keys = criteriaKeys(criteria);
        expect(keys.length).toBeLessThanOrEqual(30);
        expect(search(criteria).listings.every(sharing(keys))).toBe(true);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });

  test.each([
    ['rolex submariner'],
    ['רולקס דיטונה'],
    ['speedy'],
    ['speedmastr'],
    ['pepsi'],
    ['126610LN'],
    ['310.30.42.50.01.001'],
    ['doxa'],
    ['gmt master 2'],
    ['bb58'],
    ['ap'],
    ['', { brands: ['Omega'] }],
    ['rolex', { maxPrice: 10_000 }],
    ['', { minPrice: 300_000 }],
  ])('the search %j shares one with few other listings', (query, set = {}) => {
    const criteria = { query, filters: { ...NO_FILTERS, ...set } };
    const candidates = listings.filter(sharing(criteriaKeys(criteria)));
    expect(candidates.length - search(criteria).total).toBeLessThan(listings.length * 0.07);
  });
});

test('a search survives its URL', () => {
  const brands = fc.uniqueArray(fc.string({ minLength: 1, unit: fc.constantFrom(...'a,~01 ') }));
  fc.assert(
    fc.property(
      criterias,
      brands,
      fc.constantFrom(...SORTS),
      ({ query, filters: set }, odd, sort) => {
        const criteria = {
          query: query.slice(0, SEARCH_LIMITS.queryLength),
          filters: { ...set, brands: odd },
        };
        expect(fromSearchParams(toSearchParams(criteria, sort))).toEqual({ criteria, sort });
      },
    ),
    { seed: 5 },
  );
});

test('odd Unicode is searched like any text, in work that grows with its length', () => {
  const units = ['binary', 'grapheme', fc.constantFrom(...'a1א .0/ﷺ\u0301\u200f\ud800')];
  const odd = fc.oneof(...units.map((unit) => fc.string({ unit, maxLength: 100, size: 'max' })));
  fc.assert(
    fc.property(fc.oneof(odd, fc.constantFrom('constructor', '__proto__')), (query) => {
      for (const { wordCount, spans } of parseQuery(query)) {
        expect(spans.length).toBeLessThanOrEqual(40 * wordCount);
      }
      const found = ids(search({ query, filters: NO_FILTERS }).listings);
      expect(found.includes(listings[0].id)).toBe(matchesQuery(query, listings[0]));
    }),
    { seed: 6 },
  );
});

test('a query over the limit is not read, and finds nothing', () => {
  const query = 'rolex '.repeat(200_000);
  expect(parseQuery(query)).toEqual([]);
  expect(search({ query, filters: NO_FILTERS }).total).toBe(0);
});
