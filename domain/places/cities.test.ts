import { LANGUAGES } from '../language/languages';
import { CITIES, citiesInOrder, cityName, isCity } from './cities';

test.each(['id', 'en', 'he'] as const)('no two places share their %s', (field) => {
  expect(new Set(CITIES.map((city) => city[field])).size).toBe(CITIES.length);
});

test('a city is named in either language', () => {
  expect(cityName('tel-aviv', 'en')).toBe('Tel Aviv');
  expect(cityName('tel-aviv', 'he')).toBe('תל אביב');
  expect(cityName('atlantis', 'he')).toBe('atlantis');
});

test('only listed ids are cities', () => {
  expect(['haifa', 'elsewhere-north', 'Haifa', 'constructor', ''].filter(isCity)).toEqual([
    'haifa',
    'elsewhere-north',
  ]);
});

test.each(LANGUAGES)(
  'the %s list is alphabetical, and ends with one entry for each region',
  (language) => {
    const ids = citiesInOrder(language).map(({ id }) => id);
    const elsewhere = [...new Set(CITIES.map(({ region }) => `elsewhere-${region}`))];
    expect(ids.slice(-elsewhere.length)).toEqual(elsewhere);
    expect(ids.indexOf('acre') < ids.indexOf('eilat')).toBe(language === 'en');
  },
);
