import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import fc from 'fast-check';
import { lastUserEntry, linkEmailEntry } from '@/domain/account/storageEntries';
import { getAlertsEntry, pushPermissionEntry } from '@/domain/alerts/storageEntries';
import { getBlockedIdsEntry } from '@/domain/blocks/blockedIdsEntry';
import { recentRowsEntry } from '@/domain/catalogue/recentRowsEntry';
import { getChatCacheEntry, getUnsentTextEntry } from '@/domain/chat/storageEntries';
import { languageEntry } from '@/domain/language/languageEntry';
import {
  getSavedSearchesEntry,
  getSavedWatchesEntry,
  getWatchChangesEntry,
} from '@/domain/saved/storageEntries';
import { getRecentSearchesEntry } from '@/domain/search/recentSearches';
import {
  getDraftDirectory,
  getDraftEntry,
  getDraftPhotoPath,
  getLastCityEntry,
} from '@/domain/sell/storageEntries';
import { deserializeEntry, serializeEntry } from '@/domain/storage/StorageEntry';
import { flood, oddText, SEEDED } from '../support/oddText';
import chatV1 from './chat.v1.json';
import deviceV1 from './device.v1.json';
import draftV1 from './draft.v1.json';
import lastCityV1 from './lastCity.v1.json';
import recentSearchesV1 from './recentSearches.v1.json';
import savedV1 from './saved.v1.json';

const DRAFT_DIRECTORY = getDraftDirectory('user1', null);

/** The storage of a version 1 device, by key. A new version adds fixtures and keeps these. */
const STORAGE_V1 = {
  ...deviceV1,
  ...savedV1,
  'drafts/user1/lastCity': lastCityV1,
  'drafts/user1/new/draft': draftV1,
  'session/user1/blockedIds': chatV1.blockedIds,
  'session/user1/chatCache': chatV1.chatCache,
  'session/user1/recentSearches': recentSearchesV1,
  'session/user1/unsentText': chatV1.unsentText,
};

const ENTRIES = [
  languageEntry,
  lastUserEntry,
  linkEmailEntry,
  pushPermissionEntry,
  recentRowsEntry,
  getAlertsEntry('user1'),
  getBlockedIdsEntry('user1'),
  getChatCacheEntry('user1'),
  getDraftEntry(DRAFT_DIRECTORY),
  getLastCityEntry('user1'),
  getRecentSearchesEntry('user1'),
  getSavedSearchesEntry('user1'),
  getSavedWatchesEntry('user1'),
  getUnsentTextEntry('user1'),
  getWatchChangesEntry('user1'),
];

const SOURCE_FILES = ['domain', 'hooks', 'services'].flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map((path) => ({ name: basename(path), code: readFileSync(join(directory, path), 'utf8') })),
);

test('ENTRIES has one item for each StorageEntry in the source', () => {
  const definitions = SOURCE_FILES.flatMap(
    ({ code }) => code.match(/: StorageEntry<[^():\n]+> =/g) ?? [],
  );
  expect(definitions).toHaveLength(ENTRIES.length);
});

test('every entry has a fixture under its key', () => {
  expect(ENTRIES.map(({ key }) => key).sort()).toEqual(Object.keys(STORAGE_V1).sort());
});

test('only modules whose format has a fixture write files', () => {
  const fileWriters = SOURCE_FILES.filter(({ code }) => code.includes("from 'expo-file-system"));
  expect(fileWriters.map(({ name }) => name).sort()).toEqual([
    'exportFile.ts', // dataExport.v1.json
    'largeCache.ts', // snapshot.v1.json
    'localPhotos.ts', // JPEG files, referenced by draft.v1.json
  ]);
});

test('the photos of a version 1 draft keep their paths', () => {
  const [photo] = draftV1.value.form.photos;
  expect(getDraftPhotoPath(DRAFT_DIRECTORY, photo.id)).toBe('drafts/user1/new/Xy12Ab34Cd56.jpg');
});

describe.each(ENTRIES)('$key', (entry) => {
  const fixture = STORAGE_V1[entry.key];
  const text = JSON.stringify(fixture);

  test('reads version 1 without loss', () => {
    expect(JSON.parse(JSON.stringify(deserializeEntry(entry, text)))).toEqual(fixture.value);
  });

  test('ignores a newer version', () => {
    const newerText = JSON.stringify({ ...fixture, version: entry.version + 1 });
    expect(deserializeEntry(entry, newerText)).toBeNull();
  });

  test('ignores text that is truncated at any length', () => {
    for (let length = 0; length < text.length; length++)
      expect(deserializeEntry(entry, text.slice(0, length))).toBeNull();
  });

  test('reads any JSON value as null or as its own type', () => {
    const getType = (value) => (Array.isArray(value) ? 'array' : typeof value);
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        const result = deserializeEntry(entry, JSON.stringify({ version: 1, value }));
        return result === null || getType(result) === getType(fixture.value);
      }),
      SEEDED,
    );
  });
});

test.each([
  [
    'an unsent message',
    getUnsentTextEntry('user1'),
    (text) => ({ drafts: [{ conversationId: 'listing1_user1', text }], messages: [] }),
  ],
  [
    'a draft description',
    getDraftEntry(DRAFT_DIRECTORY),
    (description) => ({ ...draftV1.value, form: { ...draftV1.value.baseForm, description } }),
  ],
  ['a recent search', getRecentSearchesEntry('user1'), (query) => [query]],
])('any text survives storage as %s', (_description, entry, buildValue) => {
  fc.assert(
    fc.property(oddText, (text) => {
      const value = buildValue(text);
      expect(deserializeEntry(entry, serializeEntry(entry, value))).toEqual(value);
    }),
    { ...SEEDED, examples: [[flood('"\\\ud800')]] },
  );
});
