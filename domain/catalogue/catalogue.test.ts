import fc from 'fast-check';
import { snapshotOf, SYNTHETIC_NOW, syntheticListings } from '@/bench/support/syntheticListings';
import { TIERS } from '../listings/types';
import { tierAt } from '../promotion/tierAt';
import { after, SECOND } from '../time/durations';
import { modelKey } from '../watches/modelKey';
import { emptyCatalogue, mergeRows, rowsNeededFrom } from './catalogue';
import { decodeSnapshot } from './decodeSnapshot';
import { encodeSnapshot } from './encodeSnapshot';
import { homeListings } from './homeListings';
import { listingsByModelKey } from './listingsByModelKey';
import { listingById, listingsByBrand, listingsBySeller } from './lookups';

const now = SYNTHETIC_NOW;
const listings = syntheticListings(400, 3);
const rowOf = (summary, version = 1) => ({ id: summary.id, version, changedAt: now, summary });
const catalogue = mergeRows(
  decodeSnapshot(snapshotOf(listings.slice(0, 300))),
  listings.slice(250).map((summary) => rowOf(summary, 2)),
);
const everything = (from) => homeListings(from, { now, limit: Infinity });
const byId = (list) => Object.fromEntries(list.map((listing) => [listing.id, listing]));
const newest = (list) => [...list].sort((a, b) => b.createdAt - a.createdAt);

test('a snapshot and later rows give the truth, however the rows are ordered and repeated', () => {
  const change = fc.record({
    listing: fc.nat(5),
    content: fc.option(fc.nat(399), { freq: 3 }),
    seconds: fc.nat(50),
    fold: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 40 }), fc.gen(), (changes, generate) => {
      const database = new Map();
      const history = [];
      let snapshot = emptyCatalogue('one');
      let changedAt = now;
      const unfolded = () =>
        [...database.values()].filter((row) => row.changedAt >= rowsNeededFrom(snapshot));

      for (const { listing, content, seconds, fold } of changes) {
        const id = `listing${listing}`;
        changedAt = after(changedAt, seconds * SECOND);
        const version = (database.get(id)?.version ?? 0) + 1;
        const summary = content === null ? null : { ...listings[content], id };
        history.push({ id, version, changedAt, summary });
        database.set(id, history.at(-1));
        if (fold) {
          snapshot = decodeSnapshot(encodeSnapshot(mergeRows(snapshot, unfolded()), changedAt));
        }
      }

      const due = [...unfolded(), ...generate(fc.subarray, history)];
      const device = generate(fc.shuffledSubarray, due, { minLength: due.length }).reduce(
        (held, row) => mergeRows(held, [row]),
        snapshot,
      );
      const truth = [...database.values()].flatMap(({ summary }) => summary ?? []);
      expect(everything(device)).toHaveLength(truth.length);
      expect(byId(everything(device))).toEqual(byId(truth));
      for (const [id, row] of database) expect(listingById(device, id)).toEqual(row.summary);
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a merge leaves the old catalogue and its unchanged listings as they were', () => {
  const [first, ...rest] = everything(catalogue);
  const merged = mergeRows(catalogue, [{ ...rowOf(first, 3), summary: null }]);
  expect(everything(merged).every((listing, at) => listing === rest[at])).toBe(true);
  expect(listingById(merged, first.id)).toBeNull();
  expect(listingById(catalogue, first.id)).toBe(first);
  expect(mergeRows(merged, [rowOf(first, 2)])).toBe(merged);
});

test('Home is by the tier in force, then newest, without hidden sellers', () => {
  const rank = (listing) => TIERS.indexOf(tierAt(listing, now));
  const [top, ...rest] = newest(listings).sort((a, b) => rank(b) - rank(a));
  expect(listings.some((listing) => listing.tier !== tierAt(listing, now))).toBe(true);
  expect(homeListings(catalogue, { now, limit: 50, hiddenSellers: [top.sellerId] })).toEqual(
    rest.filter(({ sellerId }) => sellerId !== top.sellerId).slice(0, 50),
  );
});

test('the first part of a snapshot is the top of Home', () => {
  const first = decodeSnapshot(encodeSnapshot(catalogue, now, { now, limit: 12 }));
  expect(everything(first)).toEqual(everything(catalogue).slice(0, 12));
});

test('listings are looked up by seller, brand and model key, newest first', () => {
  const where = (accepts) => newest(listings.filter(accepts));
  const { sellerId } = listings[0];
  const key = modelKey('Rolex', 'Submariner');
  expect(listingsBySeller(catalogue, sellerId)).toEqual(where((l) => l.sellerId === sellerId));
  expect(listingsByBrand(catalogue, 'Omega')).toEqual(where((l) => l.brand === 'Omega'));
  expect(listingsByModelKey(catalogue, key)).toEqual(
    where((l) => modelKey(l.brand, l.model) === key),
  );
  expect(listingsByModelKey(catalogue, key).length).toBeGreaterThan(5);
  expect(listingById(catalogue, 'unknown')).toBeNull();
});
