import { SAVED_LIMITS } from './limits';
import { parseSearchName, suggestSearchName } from './searchName';

const LONGEST_NAME = 'x'.repeat(SAVED_LIMITS.searchNameLength);

test.each([
  ['  Dive \n watches ', 'Dive watches'],
  ['\u202eצלילה', 'צלילה'],
  [LONGEST_NAME, LONGEST_NAME],
])('parseSearchName accepts %j', (input, expected) => {
  expect(parseSearchName(input)).toBe(expected);
});

test.each([
  [' \u200b ', 'saved.errors.nameEmpty'],
  [`${LONGEST_NAME}x`, 'saved.errors.nameTooLong'],
])('parseSearchName rejects %j with %s', (input, code) => {
  expect(() => parseSearchName(input)).toThrow(code);
});

test('suggestSearchName omits labels that exceed the length limit', () => {
  expect(suggestSearchName(['Submariner', LONGEST_NAME, 'With box'])).toBe('Submariner, With box');
});
