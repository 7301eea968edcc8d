import fc from 'fast-check';
import { snapshotOf, SYNTHETIC_NOW, syntheticListings } from '@/bench/support/syntheticListings';
import { decodeSnapshot } from './decodeSnapshot';
import { homeListings } from './homeListings';

const listings = syntheticListings(5, 1);
const text = snapshotOf(listings);
const read = (catalogue) => homeListings(catalogue, { now: SYNTHETIC_NOW, limit: Infinity });

test('any text in a listing comes back as it was', () => {
  const odd = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'a/.') }),
  );
  const fields = fc.record({
    ...{ sellerId: odd, brand: odd, model: odd, city: odd, reference: fc.option(odd) },
    thumbUrl: fc.option(fc.oneof(odd, fc.webUrl({ withQueryParameters: true }))),
  });
  fc.assert(
    fc.property(fields, (changed) => {
      const listing = { ...listings[0], ...changed };
      expect(read(decodeSnapshot(snapshotOf([listing])))).toEqual([listing]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('the origin and each seller’s id are stored once', () => {
  expect(text.split('https://')).toHaveLength(2);
  expect(text.split(listings[0].sellerId)).toHaveLength(2);
});

test('text that is cut short, foreign or of a later format is refused', () => {
  const cuts = [...text].map((_, length) => text.slice(0, length));
  const others = ['null', '[]', '{}', '<html>', text.replace('"format":1', '"format":2')];
  expect([...cuts, ...others].filter(decodeSnapshot)).toEqual([]);
});

test('a value of the wrong kind anywhere in it is refused', () => {
  const snapshot = JSON.parse(text);
  const accepted = [];
  (function damage(node) {
    for (const [key, value] of Object.entries(node)) {
      for (const wrong of [-1, 0.5, 1e17, true, {}, [{}]]) {
        node[key] = wrong;
        if (decodeSnapshot(JSON.stringify(snapshot))) accepted.push([key, wrong]);
      }
      node[key] = value;
      if (value && typeof value === 'object') damage(value);
    }
  })(snapshot);
  expect(accepted).toEqual([]);
});

test.each([
  ['a short column', (columns) => columns.listings.price.pop()],
  ['a missing seller', (columns) => columns.sellers.pop()],
  ['ids out of order', (columns) => columns.listings.id.reverse()],
])('%s is refused', (_, damage) => {
  const snapshot = JSON.parse(text);
  damage(snapshot.columns);
  expect(decodeSnapshot(JSON.stringify(snapshot))).toBeNull();
});

test('the first screen loads neither the makers nor the matcher', () => {
  jest.isolateModules(() => {
    const loaded = jest.fn();
    jest.doMock('../watches/makers', loaded);
    jest.doMock('../watches/words', loaded);
    ['./decodeSnapshot', './catalogue', './homeListings', './lookups'].forEach((path) =>
      jest.requireActual(path),
    );
    expect(loaded).not.toHaveBeenCalled();
  });
});
