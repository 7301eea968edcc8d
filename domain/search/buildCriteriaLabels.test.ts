import { createTranslate } from '@/locales/createTranslate';
import { en } from '@/locales/en';
import { leftToRight } from '../language/bidi';
import { buildCriteriaLabels } from './buildCriteriaLabels';
import { NO_FILTERS } from './criteria';

const buildLabels = (filters) =>
  buildCriteriaLabels({ ...NO_FILTERS, ...filters }, 'en', createTranslate('en', en));

test.each([
  [{}, []],
  [{ cities: ['haifa'] }, ['Haifa']],
  [{ conditions: ['new', 'good'] }, ['New', 'Good']],
  [{ minPrice: 0 }, ['From ₪0']],
  [{ maxPrice: 40_000 }, ['Up to ₪40,000']],
  [{ minYear: 2015, maxYear: 2020 }, [leftToRight('2015–2020')]],
  [{ minYear: 2020, maxYear: 2020 }, [leftToRight('2020')]],
  [{ box: true }, ['With box']],
])('labels %j as %j', (filters, expected) => {
  expect(buildLabels(filters).map(({ label }) => label)).toEqual(expected);
});

test('removing one brand keeps the others', () => {
  expect(buildLabels({ brands: ['Rolex', 'Omega'] })[0].removal).toEqual({ brands: ['Omega'] });
});

test('removing a range clears both bounds', () => {
  const [{ removal }] = buildLabels({ minPrice: 1, maxPrice: 2 });
  expect(removal).toEqual({ minPrice: null, maxPrice: null });
});
