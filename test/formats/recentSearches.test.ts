import { getRecentSearchesEntry } from '@/domain/search/recentSearches';
import { deserializeEntry } from '@/domain/storage/StorageEntry';
import version1 from './recentSearches.v1.json';

test('reads recent searches stored as version 1', () => {
  const queries = deserializeEntry(getRecentSearchesEntry(null), JSON.stringify(version1));
  expect(queries).toEqual(['רולקס סאבמרינר', '5711/1A']);
});

test('rejects recent searches that are not strings', () => {
  const text = JSON.stringify({ version: 1, value: [42] });
  expect(deserializeEntry(getRecentSearchesEntry(null), text)).toBeNull();
});
