import { getSessionKeyPrefix } from '../storage/StorageEntry';
import { addRecentSearch, getRecentSearchesEntry } from './recentSearches';

test('moves a repeated query to the front, ignoring case and spacing', () => {
  expect(addRecentSearch(['omega', 'rolex sub'], ' Rolex  Sub ')).toEqual(['Rolex Sub', 'omega']);
});

test('ignores a blank query', () => {
  expect(addRecentSearch(['omega'], '  ')).toEqual(['omega']);
});

test('removes the oldest query beyond six', () => {
  expect(addRecentSearch([...'abcdef'], 'g')).toEqual([...'gabcde']);
});

test("stores a user's queries under the prefix that sign-out deletes", () => {
  expect(getRecentSearchesEntry('buyer').key.startsWith(getSessionKeyPrefix('buyer'))).toBe(true);
});
