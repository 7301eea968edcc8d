import { buildFilterOptions, collapseOptions } from './filterOptions';

const buildOptions = (counts, selectedValues = []) =>
  buildFilterOptions(new Map(Object.entries(counts)), selectedValues, String);
const getValues = (options) => options.map(({ value }) => value);

test('orders options by descending count', () => {
  expect(getValues(buildOptions({ Omega: 1, Rolex: 3 }))).toEqual(['Rolex', 'Omega']);
});

test('keeps a selected option that has no results', () => {
  expect(buildOptions({}, ['Tudor'])).toEqual([{ value: 'Tudor', label: 'Tudor', count: 0 }]);
});

test('keeps a selected option visible in a collapsed list', () => {
  const options = buildOptions({ a: 7, b: 6, c: 5, d: 4, e: 3, f: 2, g: 1 });
  expect(getValues(collapseOptions(options, ['g']))).toEqual([...'abcdeg']);
});
