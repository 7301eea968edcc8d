import { getBlockedIdsEntry } from '@/domain/blocks/blockedIdsEntry';
import {
  getChatCacheEntry,
  getUnsentTextEntry,
  selectRecordsToStore,
} from '@/domain/chat/storageEntries';
import { deserializeEntry, getSessionKeyPrefix } from '@/domain/storage/StorageEntry';
import version1 from './chat.v1.json';

const time = new Date('2027-01-08T10:00:00Z');
const ENTRIES = [getBlockedIdsEntry, getUnsentTextEntry, getChatCacheEntry].map((getEntry) =>
  getEntry('user'),
);

const parseFixture = (getEntry, fixture) =>
  deserializeEntry(getEntry('user'), JSON.stringify(fixture));

test('blocked ids of version 1 are readable', () => {
  expect(parseFixture(getBlockedIdsEntry, version1.blockedIds)).toEqual(['seller1']);
});

// The conversation id ends in "At": as an object key, its text would be revived as a date.
test('unsent text of version 1 is readable', () => {
  const conversationId = 'listing1_buyerAt';
  expect(parseFixture(getUnsentTextEntry, version1.unsentText)).toEqual({
    drafts: [{ conversationId, text: 'Is it' }],
    messages: [{ id: 'message1', conversationId, text: 'שלום', createdAt: time }],
  });
});

test('a chat cache of version 1 is readable', () => {
  expect(parseFixture(getChatCacheEntry, version1.chatCache)).toMatchObject([
    { value: [{ text: 'Hello', sentAt: time }], cachedAt: time },
  ]);
});

test.each(ENTRIES)('a corrupt value of $key is discarded', (entry) => {
  expect(deserializeEntry(entry, '{"version":1,"value":[7]}')).toBeNull();
});

test.each(ENTRIES)('$key has the prefix that sign-out deletes', ({ key }) => {
  expect(key.startsWith(getSessionKeyPrefix('user'))).toBe(true);
});

test('the stored cache drops the oldest records that exceed its budget', () => {
  const records = ['newest', 'middle', 'oldest'].map((key) => ({
    key,
    value: 'a'.repeat(100_000),
    cachedAt: time,
  }));
  expect(selectRecordsToStore(records).map(({ key }) => key)).toEqual(['newest', 'middle']);
});
