import { findContactDetails } from './findContactDetails';

const findKinds = (text: string) =>
  findContactDetails(text, { brand: 'Rolex' }).map(({ kind }) => kind);

test.each([
  'קידומת 050 מספר 5550142',
  '050 and 5550142',
  '050 ו-5550142',
  '050 רווח 555 רווח 0142',
  '050 555 ואחר כך 0142',
])('a mobile split by words is a phone: %s', (text) => {
  expect(findKinds(text)).toEqual(['phone']);
});

test.each(['5550142 קידומת 050', '5550142 (050)', '555-0142 050', '0142-555-050'])(
  'a mobile with its prefix last is a phone: %s',
  (text) => {
    expect(findKinds(text)).toEqual(['phone']);
  },
);

test.each(['050 חמש מאות חמישים וחמש 0142', '050 five hundred fifty five 0142'])(
  'a mobile spelled with hundreds is a phone: %s',
  (text) => {
    expect(findKinds(text)).toEqual(['phone']);
  },
);

test.each([
  'No. 052, serial 5550142',
  'Serial 5550142, piece 052',
  '3858520 no. 052',
  '3858520, 052/500',
  'Q3858520 or RM 055',
  'RM 055 or 3858520',
])('a serial or reference beside an edition number is not a phone: %s', (text) => {
  expect(findKinds(text)).toEqual([]);
});

test.each(['מחיר 8500*', '*8500 ש"ח', 'Cal.*3235', '*3135 movement'])(
  'an asterisk beside a price or calibre is not a phone: %s',
  (text) => {
    expect(findKinds(text)).toEqual([]);
  },
);

test.each([
  'seller בג׳ימייל',
  'seller123 on gmail',
  'gmail: seller123',
  'Gmail: seller@example.com',
  'seller@walla',
  'seller אט gmail',
])('a mailbox with only a provider is an email: %s', (text) => {
  expect(findKinds(text)).toEqual(['email']);
});

test.each(['Bought at Yahoo Auctions Japan', 'bought@padani.full set'])(
  'where a watch was bought is not an email: %s',
  (text) => {
    expect(findKinds(text)).toEqual([]);
  },
);

test.each(['example,co,il', 'example..com', 't.me / example'])(
  'a host with altered punctuation is a link: %s',
  (text) => {
    expect(findKinds(text)).toEqual(['link']);
  },
);

test.each(['דוגמה.com', 'דוגמה.co.il'])('a Hebrew host is a link: %s', (text) => {
  expect(findKinds(text)).toEqual(['link']);
});

test.each([
  'IG: @example_watches',
  'אינסטגרם @example',
  'טלגרם: example_watches',
  'insta: example.watches',
])('an account on a named network is a link: %s', (text) => {
  expect(findKinds(text)).toEqual(['link']);
});

test.each(['As seen on Instagram: stunning dial', 'לא זמין בטלגרם. Rolex'])(
  'a network without an account is not a link: %s',
  (text) => {
    expect(findKinds(text)).toEqual([]);
  },
);

test.each([
  'master chronometer.co-axial',
  'omega.de ville',
  'firm.net price',
  'papers.org box',
  'Official importer.IL',
  'Tiffany & Co. IL dealer',
])('a phrase that starts with a top-level domain is not a link: %s', (text) => {
  expect(findKinds(text)).toEqual([]);
});

test.each(['Mint.Watch/box/papers', 'serviced.no/low wear'])(
  'alternatives after a missing space are not a path: %s',
  (text) => {
    expect(findKinds(text)).toEqual([]);
  },
);

test('an Israeli host before a listing word is a link', () => {
  expect(findKinds('EXAMPLE.CO.IL warranty')).toEqual(['link']);
});
