import { applyWatchChanges } from './applyWatchChanges';

const submariner = { listingId: 'a', title: 'Rolex Submariner', priceAtSaveIls: 40_000 };
const speedmaster = { listingId: 'b', title: 'Omega Speedmaster', priceAtSaveIls: 20_000 };

test('a queued save comes first', () => {
  const changes = [{ watch: speedmaster, isSaved: true }];
  expect(applyWatchChanges([submariner], changes)).toEqual([speedmaster, submariner]);
});

test('a queued removal hides the watch', () => {
  const changes = [{ watch: speedmaster, isSaved: false }];
  expect(applyWatchChanges([speedmaster, submariner], changes)).toEqual([submariner]);
});

test('a queued save of a saved watch keeps the original price', () => {
  const changes = [{ watch: { ...submariner, priceAtSaveIls: 36_000 }, isSaved: true }];
  expect(applyWatchChanges([submariner], changes)).toEqual([submariner]);
});
