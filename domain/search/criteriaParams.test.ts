import { NO_FILTERS } from './criteria';
import { fromSearchParams, sameCriteria, toSearchParams } from './criteriaParams';
import { invertedRanges } from './filterGroups';

const criteria = (query, filters) => ({ query, filters: { ...NO_FILTERS, ...filters } });

test('only what is set goes in the URL', () => {
  expect(toSearchParams(criteria(''))).toEqual({});
  expect(
    toSearchParams(
      criteria('sub', { brands: ['Rolex', 'Tudor'], minPrice: 0, box: true }),
      'newest',
    ),
  ).toEqual({ q: 'sub', brands: 'Rolex,Tudor', minPrice: '0', box: '1', sort: 'newest' });
});

test('a damaged URL keeps its sound parts', () => {
  const params = {
    ...{ q: ['a', 'b'], sort: 'cheap', conditions: 'good,,mint,good', box: 'maybe' },
    ...{ minPrice: '-5', maxPrice: '9000', minYear: '1e9', cities: null },
  };
  expect(fromSearchParams(params)).toEqual({
    criteria: criteria('', { conditions: ['good'], maxPrice: 9000 }),
    sort: 'relevance',
  });
  expect(fromSearchParams(undefined).criteria).toEqual(criteria(''));
});

test('searches are the same whatever their case, punctuation and order', () => {
  const saved = criteria('Rolex GMT-Master II', { conditions: ['new', 'good'] });
  const again = criteria(' gmt-master 2  ROLEX', { conditions: ['good', 'new'] });
  expect(sameCriteria(saved, again)).toBe(true);
  expect(sameCriteria(saved, { ...saved, query: 'rolex gmt master ii' })).toBe(true);
  expect(sameCriteria(saved, criteria(saved.query))).toBe(false);
  expect(sameCriteria(criteria('310.30'), criteria('30.310'))).toBe(false);
});

test('a minimum above its maximum is named', () => {
  const inverted = (filters) => invertedRanges({ ...NO_FILTERS, ...filters });
  expect(inverted({ minPrice: 2, maxPrice: 1, minYear: 2020, maxYear: 2020 })).toEqual(['price']);
  expect(inverted({ minPrice: 2, minYear: 2021, maxYear: 2020 })).toEqual(['year']);
});
