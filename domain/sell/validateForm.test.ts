import { SUBMARINER } from '@/test/support/samples';
import { LISTING_LIMITS } from '../listings/limits';
import { buildForm, EMPTY_FORM } from './listingForm';
import { findFirstInvalidField, WIZARD_STEPS } from './steps';
import { validateForm } from './validateForm';

const NOW = new Date('2027-06-01T00:00:00Z');
const VALID_FORM = buildForm({ ...SUBMARINER, photoUrls: ['cover.jpg'] }, null);
const { minPriceIls, maxPriceIls, minYear, maxPhotos } = LISTING_LIMITS;

const getErrorCodes = (changes) =>
  Object.values(validateForm({ ...VALID_FORM, ...changes }, NOW)).flatMap(
    (error) => error?.code ?? [],
  );

test('an empty form reports every required field', () => {
  expect(getErrorCodes(EMPTY_FORM).sort()).toEqual([
    'common.errors.price.empty',
    'sell.errors.brandRequired',
    'sell.errors.cityRequired',
    'sell.errors.conditionRequired',
    'sell.errors.modelRequired',
    'sell.errors.noPhotos',
  ]);
});

test.each([
  { price: String(minPriceIls) },
  { price: String(maxPriceIls) },
  { price: '45 אלף' },
  { year: '' },
  { year: String(minYear) },
  { year: ' 2028 ' },
  { description: 'Call 052-555-1234' },
])('%j is valid', (changes) => {
  expect(getErrorCodes(changes)).toEqual([]);
});

test.each([
  [{ price: String(minPriceIls - 1) }, 'sell.errors.priceRange'],
  [{ price: String(maxPriceIls + 1) }, 'sell.errors.priceRange'],
  [{ price: '$12,000' }, 'common.errors.price.currency'],
  [{ year: String(minYear - 1) }, 'listings.errors.year'],
  [{ year: '2029' }, 'listings.errors.year'],
  [{ year: '98' }, 'listings.errors.year'],
  [{ year: '1970s' }, 'listings.errors.year'],
  [{ year: '2e3' }, 'listings.errors.year'],
  [{ model: ' \u200f ' }, 'sell.errors.modelRequired'],
  [{ city: 'paris' }, 'sell.errors.cityRequired'],
])('%j reports %s', (changes, expectedCode) => {
  expect(getErrorCodes(changes)).toEqual([expectedCode]);
});

test('more than maxPhotos photos is invalid', () => {
  const photos = Array(maxPhotos + 1).fill(VALID_FORM.photos[0]);
  expect(getErrorCodes({ photos })).toEqual(['sell.errors.tooManyPhotos']);
});

describe.each(['brand', 'model', 'reference', 'description', 'stockNumber'])('%s', (field) => {
  const maxLength = LISTING_LIMITS[`${field}Length`];

  test('is valid at its maximum length', () => {
    expect(getErrorCodes({ [field]: 'a'.repeat(maxLength) })).toEqual([]);
  });

  test('is invalid above its maximum length', () => {
    expect(getErrorCodes({ [field]: 'a'.repeat(maxLength + 1) })).toEqual([
      `listings.errors.tooLong.${field}`,
    ]);
  });
});

test('the first invalid field follows the display order', () => {
  const errors = validateForm({ ...VALID_FORM, price: '', condition: '', year: '98' }, NOW);
  expect(findFirstInvalidField(errors, WIZARD_STEPS)).toEqual({ step: 'watch', field: 'year' });
});
