import { parsePriceBound, parseYearBound } from './parseBound';

const NOW = new Date('2027-06-01T00:00:00Z');

test.each([
  ['45k', 45_000],
  ['₪45,000', 45_000],
  [' ', null],
])('parses the price %j as %s', (text, value) => {
  expect(parsePriceBound(text)).toEqual({ value });
});

test('rejects a price in another currency', () => {
  expect(parsePriceBound('$500').error.code).toBe('common.errors.price.currency');
});

test.each([
  [' 2019 ', 2019],
  ['\u200f1850', 1850],
  ['2028', 2028],
  ['', null],
])('parses the year %j as %s', (text, value) => {
  expect(parseYearBound(text, NOW)).toEqual({ value });
});

test.each([
  ['19', 'yearFormat'],
  ['2019-2021', 'yearFormat'],
  ['1849', 'yearOutOfRange'],
  ['2029', 'yearOutOfRange'],
])('rejects the year %j with %s', (text, reason) => {
  expect(parseYearBound(text, NOW).error.code).toBe(`search.errors.${reason}`);
});
