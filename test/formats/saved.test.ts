import { getAlertsEntry, pushPermissionEntry } from '@/domain/alerts/storageEntries';
import {
  getSavedSearchesEntry,
  getSavedWatchesEntry,
  getWatchChangesEntry,
} from '@/domain/saved/storageEntries';
import { deserializeEntry } from '@/domain/storage/StorageEntry';
import fixtures from './saved.v1.json';

const LIST_CASES = [
  {
    entry: getSavedWatchesEntry('user1'),
    expected: { listingId: 'listing1', priceAtSaveIls: 40_000 },
  },
  {
    entry: getWatchChangesEntry('user1'),
    expected: { watch: { listingId: 'listing2' }, isSaved: true },
  },
  { entry: getSavedSearchesEntry('user1'), expected: { name: 'צלילה', filters: { box: true } } },
  {
    entry: getAlertsEntry('user1'),
    expected: { isRead: false, createdAt: new Date('2027-01-06T10:00:00Z') },
  },
];

const parseStored = (entry, stored) => deserializeEntry(entry, JSON.stringify(stored));

test.each(LIST_CASES)('$entry.key reads version 1', ({ entry, expected }) => {
  expect(parseStored(entry, fixtures[entry.key])).toMatchObject([expected]);
});

test.each(LIST_CASES)('$entry.key yields no items from corrupt data', ({ entry }) => {
  for (const value of ['text', [null], [{}]])
    expect(parseStored(entry, { version: 1, value }) ?? []).toEqual([]);
});

test('pushPermission reads version 1', () => {
  expect(parseStored(pushPermissionEntry, fixtures[pushPermissionEntry.key])).toBe(true);
});
