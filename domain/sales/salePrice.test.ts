import { isFarFromAskingPrice, parseSoldPrice } from './salePrice';

test.each([
  ['', null],
  ['  ', null],
  ['₪ 42,500', 42_500],
  ['42.5k', 42_500],
  ['1000', 1_000],
  ['5,000,000', 5_000_000],
])('parses "%s" as %s', (text, soldPriceIls) => {
  expect(parseSoldPrice(text)).toEqual({ soldPriceIls, error: null });
});

test.each([
  ['0', 'sales.errors.priceOutOfRange'],
  ['999', 'sales.errors.priceOutOfRange'],
  ['5,000,001', 'sales.errors.priceOutOfRange'],
  ['$12,000', 'common.errors.price.currency'],
  ['cash', 'common.errors.price.notANumber'],
])('rejects "%s" with %s', (text, code) => {
  expect(parseSoldPrice(text).error).toMatchObject({ code });
});

test.each([
  [34_999, true],
  [35_000, false],
  [60_000, false],
  [60_001, true],
])('%i is far from an asking price of 50,000: %s', (soldPriceIls, expected) => {
  expect(isFarFromAskingPrice(soldPriceIls, 50_000)).toBe(expected);
});
