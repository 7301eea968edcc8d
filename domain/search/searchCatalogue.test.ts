import { snapshotOf, SYNTHETIC_NOW, syntheticListings } from '@/bench/support/syntheticListings';
import { decodeSnapshot } from '../catalogue/decodeSnapshot';
import { after, DAY } from '../time/durations';
import { NO_FILTERS } from './criteria';
import { searchCatalogue } from './searchCatalogue';
import { suggestSearches } from './suggestSearches';

const now = SYNTHETIC_NOW;
const [sample] = syntheticListings(1, 1);
const listing = (id, daysOld, fields) => ({
  ...{ ...sample, id, brand: 'Rolex', model: 'Submariner', reference: '126610LN', year: 2020 },
  ...{ priceIls: 50_000, box: true, tier: 'none', tierExpiresAt: null, thumbUrl: `/${id}.webp` },
  createdAt: after(now, -daysOld * DAY),
  ...fields,
});
const submersible = { brand: 'Panerai', model: 'Submersible', reference: null };
const catalogue = decodeSnapshot(
  snapshotOf([
    listing('exact', 3, { year: null }),
    listing('prefix', 1, { ...submersible, priceIls: 30_000 }),
    listing('silver', 9, { ...submersible, tier: 'silver', tierExpiresAt: after(now, 1) }),
    listing('expired', 5, { reference: '126610LV', tier: 'diamond', tierExpiresAt: now }),
    listing('omega', 2, { brand: 'Omega', model: 'Speedmaster', reference: null, box: false }),
  ]),
);

const criteria = (query, filters) => ({ query, filters: { ...NO_FILTERS, ...filters } });
const search = (query, filters = {}, sort = 'relevance') =>
  searchCatalogue(catalogue, { criteria: criteria(query, filters), sort, now, limit: 10 });
const suggest = (query, filters) =>
  suggestSearches(catalogue, { criteria: criteria(query, filters) }).map(
    ({ kind, query: text, count }) => `${kind}: ${text} (${count})`,
  );

test.each([
  ['relevance', 'silver exact expired prefix'],
  ['newest', 'prefix exact expired silver'],
  ['priceAsc', 'prefix exact expired silver'],
  ['priceDesc', 'exact expired silver prefix'],
])('by %s the order is: %s', (sort, ids) => {
  expect(search('sub', {}, sort).listings.map(({ id }) => id)).toEqual(ids.split(' '));
});

test('a listing without a year appears until a year is set', () => {
  expect(search('rolex').total).toBe(2);
  expect(search('rolex', { maxYear: 2025 }).total).toBe(1);
});

test('with no results, a filter is blamed before the query', () => {
  expect(search('omega', { box: true }).relaxation).toEqual({ drop: 'box', total: 1 });
  expect(search('cartier', { box: true }).relaxation).toEqual({ drop: 'query', total: 4 });
  expect(search('cartier', { maxPrice: 1 }).relaxation).toBeNull();
  expect(search('omega').relaxation).toBeNull();
});

test('suggestions go from brands to models to references, and respect the filters', () => {
  expect(suggest('רול')).toEqual([
    'brand: Rolex (2)',
    'model: Rolex Submariner (2)',
    'reference: Rolex 126610LN (1)',
    'reference: Rolex 126610LV (1)',
  ]);
  expect(suggest('starbucks')).toEqual(['reference: Rolex 126610LV (1)']);
  expect(suggest('sub', { maxPrice: 40_000 })).toEqual(['model: Panerai Submersible (1)']);
  expect(suggest(' ')).toEqual([]);
  expect(suggestSearches(catalogue, { criteria: criteria('speedy') })).toMatchObject([
    { brand: 'Omega', model: 'Speedmaster', reference: null, thumbUrl: '/omega.webp' },
  ]);
});
