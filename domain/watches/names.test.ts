import { BRANDS, brandName, spellings } from './brands';
import { canonicalBrand, canonicalModel, suggestModels } from './names';

test('every spelling on the list leads back to its own name', () => {
  for (const brand of BRANDS) {
    for (const text of spellings(brand)) expect(canonicalBrand(text)).toBe(brand.name);
    for (const line of brand.models) {
      for (const text of spellings(line)) expect(canonicalModel(brand.name, text)).toBe(line.name);
    }
  }
});

test.each([
  [' ROLEX ', 'Rolex'],
  ['jaeger le coultre', 'Jaeger-LeCoultre'],
  ['A Lange & Sohne', 'A. Lange & Söhne'],
  ['פאטק פיליף', 'Patek Philippe'],
  ['Ming', 'Ming'],
  ['', ''],
])('the brand %j is %j', (typed, name) => expect(canonicalBrand(typed)).toBe(name));

test.each([
  ['gmt master 2', 'GMT-Master II'],
  ["דייט ג'אסט", 'Datejust'],
  ['דיטונה', 'Daytona'],
  ['Datejust 41', 'Datejust 41'],
  ['Speedmaster', 'Speedmaster'],
])('the Rolex model %j is %j', (typed, name) => expect(canonicalModel('Rolex', typed)).toBe(name));

test('a brand reads in the language asked for, if we know it', () => {
  expect(brandName('Rolex', 'he')).toBe('רולקס');
  expect(brandName('Rolex', 'en')).toBe('Rolex');
  expect(brandName('Ming', 'he')).toBe('Ming');
});

test('lines are suggested from any of their words, in either language', () => {
  const names = (brand, typed) => suggestModels(brand, typed).map(({ name }) => name);
  expect(names('Rolex', 'datej')).toEqual(['Datejust', 'Datejust II', 'Lady-Datejust']);
  expect(names('Rolex', 'סאב')).toEqual(['Submariner']);
  expect(names('IWC', 'i')).toContain('Ingenieur');
  expect(names('Rolex', '')).toHaveLength(BRANDS[0].models.length);
  expect(names('Ming', '17')).toEqual([]);
});
