import fc from 'fast-check';
import { BRANDS } from './brands';
import { modelKey, modelLine } from './modelKey';

test.each([
  'date-just',
  'Datejust 41',
  'DATEJUST 36mm blue dial',
  'דייטג׳אסט כחול',
  'Rolex Datejust',
])('%j is a Datejust', (model) => {
  expect(modelKey('rolex', model)).toBe('rolex--datejust');
  expect(modelLine('Rolex', model)).toBe('Datejust');
});

test('every known line has a key of its own', () => {
  const keys = BRANDS.flatMap((brand) =>
    brand.models.map(({ name }) => modelKey(brand.name, name)),
  );
  expect(new Set(keys).size).toBe(keys.length);
});

test('free text keeps its name, and shares a key only with its own spellings', () => {
  expect(modelLine('Omega', 'Seamaster Cosmic')).toBe('Seamaster Cosmic');
  expect(modelKey('Doxa', 'Sub 300T')).toBe(modelKey('DOXA', 'sub-300 t'));
  expect(modelKey('אדי', 'צלילה')).not.toBe(modelKey('אדי', 'טייסים'));
  expect(modelKey('Ming', '★')).not.toBe(modelKey('Ming', '☆'));
});

test('any text gives a key that is safe as a document id and in a URL', () => {
  const text = fc.string({ unit: 'binary', maxLength: 60 });
  fc.assert(
    fc.property(text, text, (brand, model) => {
      expect(modelKey(brand, model)).toMatch(/^(?!__)[a-z0-9_-]{4,700}$/);
    }),
    { seed: 1 },
  );
});
