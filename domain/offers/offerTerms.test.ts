import { OFFER_LIMITS } from './limits';
import { getDiscountPercent, parseOfferForm } from './offerTerms';

test.each([
  ['45,000', 45_000],
  ['42k', 42_000],
  ['40 אלף', 40_000],
])('the amount "%s" parses to %d', (text, expected) => {
  expect(parseOfferForm(text, '', 45_000)).toMatchObject({
    amountIls: expected,
    amountError: null,
  });
});

test.each([
  ['45,001', 'offers.errors.overPrice'],
  ['0', 'common.errors.price.negative'],
  ['', 'common.errors.price.empty'],
  ['$9,000', 'common.errors.price.currency'],
])('the amount "%s" fails with %s', (text, code) => {
  expect(parseOfferForm(text, '', 45_000)).toMatchObject({
    amountIls: null,
    amountError: { code },
  });
});

test('a blank note becomes null', () => {
  expect(parseOfferForm('1', ' \n ', 45_000).note).toBeNull();
});

test('a note over the limit fails', () => {
  const { noteError } = parseOfferForm('1', 'a'.repeat(OFFER_LIMITS.noteLength + 1), 45_000);
  expect(noteError.code).toBe('offers.errors.noteTooLong');
});

test('the discount is rounded to one decimal', () => {
  expect(getDiscountPercent(40_000, 45_000)).toBe(11.1);
});
