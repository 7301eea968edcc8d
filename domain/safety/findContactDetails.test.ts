import fc from 'fast-check';
import cases from '@/test/cases/contact-details.json';
import { flood, oddText, SEEDED } from '@/test/support/oddText';
import { findContactDetails } from './findContactDetails';

const kinds = (text: string, brand = 'Rolex') =>
  findContactDetails(text, { brand }).map(({ kind }) => kind);

test.each(cases)('$text holds contact details: $contact', ({ text, contact, ...watch }) => {
  expect(findContactDetails(text, watch).length > 0).toBe(contact);
});

test.each([
  '050/555/0142',
  '5550142-050',
  '1-202-555-0142',
  '202.555.0142',
  '050          555 0142',
  '050/555-4142',
  '050_555_0142',
  '050 - 555 - 0142',
  '050–555–0142',
  '05-05-55-01-42',
  '05.05.55.01.42',
  '0505-550-142',
  '050-5550-142',
  '050,555,0142',
  '050*555*0142',
  '050\n555\n0142',
  '050 555 2021',
  '+972 50 555 2021',
  '+972 (0)50 555 0142',
  '00972505550142',
  '972-3-555-0142',
  '50-555-0142',
  '035550142',
  '03 555 01 42',
  '073-255-0142',
  '1-700-555-014',
  '1800555014',
  '1-800-55-50-14',
  '*5550',
  'חייגו 5550*',
  'כוכבית 5550',
  '+44 20 7946 0958',
  '0044 20 7946 0958',
  '+41 22 555 01 42',
  '+33 6.12.34.56.78',
  '(202) 555-0142',
  'o5o555ol42',
  '0S0-SSS-0142',
  'О5О-555-О142',
  'call0505550142',
  '0️⃣5️⃣0️⃣5️⃣5️⃣5️⃣0️⃣1️⃣4️⃣2️⃣',
  '⓪⑤⓪⑤⑤⑤⓪①④②',
  '𝟎𝟓𝟎𝟓𝟓𝟓𝟎𝟏𝟒𝟐',
  '۰۵۰۵۵۵۰۱۴۲',
  '050 five five five 0142',
  'oh five oh, triple five, oh one forty two',
  'zerofivezerofivefivefivezeroonefourtwo',
  'אפס חמישים ושתיים 555 אפס אחד ארבעים ושתיים',
  'אפס-חמש-ארבע 5550142',
  'Price 45,000 050-555-0142 2021',
  'ב0505550142',
  '03.2040.400',
])('%s is a phone', (text) => {
  expect(kinds(text)).toEqual(['phone']);
});

test.each([
  'First.Last+tag@Example.co.il',
  'seller @ example . com',
  'seller[at]example[dot]co[dot]il',
  'seller at example dot com',
  'SELLER AT EXAMPLE DOT NET',
  'seller＠example．com',
  'seller@gmail',
  'seller@example com',
  'seller at gmail',
  'seller שטרודל ג׳ימייל',
  'seller@example,com',
  'seller@example.watch',
  'מייל:seller@example.orgתודה',
])('%s is an email', (text) => {
  expect(kinds(text)).toEqual(['email']);
});

test.each([
  'EXAMPLE.COM',
  'www example com',
  'example_dot_com',
  't.me/a',
  'Example.Com',
  'example.net',
  'example.shop',
  'example.io',
  'example.de',
  'example dot com',
  'example[.]com',
  'example .com',
  'example. co. il',
  'example co il',
  'example נקודה קום',
  'ехаmple.соm',
  'bit.ly/3abcd',
  'youtu.be/abcd',
  'linktr.ee/example',
  'instagram.com/example',
  'hxxps://example',
  'באתרexample.co.il',
  'See example.com.Call later',
  'example.watch/123',
])('%s is a link', (text) => {
  expect(kinds(text)).toEqual(['link']);
});

test.each([
  'Serviced 09/2024 300 m',
  '03.5.2021 41 mm',
  '05.05.2021 41',
  '04/2021-04/2026',
  '02.03.21 - 05.03.26',
  'Open 09:30-18:00, 08:30-13:00',
  'No. 0523/1000 41 mm',
  'No. 052/500, 2021',
  'Serial 52345678',
  'Serial no. 523456789',
  'Calibre 3235, 31 jewels, 28800 vph',
  'Day-Date 1803 1970 36',
  'Cellini 50509 2015',
  'Accuracy -2/+2, 28,800 vph, 70',
  '5711/1A-050 2021 120',
  '*2021* full set',
  '*5513 Submariner*',
  '40*1250',
  'Date @ 3.Box included',
  'Selling @ 45.000',
  'Mint condition.Watch only.New strap.It runs well',
  'full set.box and papers.no scratches.it runs well',
  'Full set.Box/papers',
  'Unworn.Store warranty.Info inside',
  'Omega.Co-Axial',
  'condition.info on request',
  'V45.SC.DT.AC',
  'Bought at Walla Shops',
  'ח.פ. 515550142',
  'Tiffany & Co. dial',
  'A.Lange, F.P.Journe, H.Moser',
  'Lume dot at 12, red dot in the centre',
  '103.B.SA.AUTO',
  '104.ST.SA.IW',
  'One owner, two straps, three links',
  'שעון אחד, שתי רצועות, חמש שנים אחריות',
  'מצב מעולה.קופסה ותעודות',
  '45000-47000',
  '52000 48500',
  '',
])('"%s" is clean', (text) => {
  expect(findContactDetails(text, { brand: 'Rolex', reference: null })).toEqual([]);
});

test.each([
  ['Zenith', '03.2150.400/69.C713'],
  ['Zenith', '05.2430.4069/17.I011'],
  ['Zenith', '96.0529.4021/51.M533'],
  ['Oris', '01 733 7730 4135-07 8 24 05 300'],
  ['Omega', '220.10.41.21.05.001 28800'],
  ['Panerai', 'PAM 02392 2021'],
  ['Richard Mille', 'RM035-02 2021'],
  ['A. Lange & Söhne', '180.026 2021'],
  ['Glashütte Original', '1-39-52-03-22-04 120'],
  ['Rolex', 'Will trade for a Zenith 03.2040.400'],
])('a %s listing may mention %s', (brand, text) => {
  expect(findContactDetails(text, { brand, reference: 'another' })).toEqual([]);
});

test.each([
  ['Zenith', '03.5550.142'],
  ['Zenith', '05.0555.0142'],
  ['Oris', '01 050 555 0142'],
  ['Panerai', 'PAM 0505550142'],
])('a phone dressed as a %s reference, %s, is still a phone', (brand, reference) => {
  expect(findContactDetails(reference, { brand, reference })).toHaveLength(1);
});

test('findings come in reading order, as typed', () => {
  expect(
    findContactDetails(
      '😀 O5O-555-O142/０５２５５５０１４２, Me@Example.com or wa.me/972505550142',
    ),
  ).toEqual([
    { kind: 'phone', text: 'O5O-555-O142' },
    { kind: 'phone', text: '０５２５５５０１４２' },
    { kind: 'email', text: 'Me@Example.com' },
    { kind: 'link', text: 'wa.me/972505550142' },
  ]);
});

test('any mobile is found, however its three parts are separated', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ', '\u200b', '\u00a0', '_');
  const mobile = fc.stringMatching(/^05\d{4}[3-9]\d{3}$/);
  const found = fc.property(mobile, gap, gap, (digits, first, second) => {
    const text = digits.slice(0, 3) + first + digits.slice(3, 6) + second + digits.slice(6);
    expect(findContactDetails(`לפרטים ${text} בערב`)).toEqual([{ kind: 'phone', text }]);
  });
  fc.assert(found, SEEDED);
});

test('no row of dates, prices and sizes is a phone', () => {
  const day = fc.date({
    min: new Date('1950-01-02'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const fact = fc.oneof(
    day.map((date) => date.toLocaleDateString('en-GB')),
    day.map((date) => date.toLocaleDateString('en-GB').replaceAll('/', '.')),
    day.map((date) => date.toLocaleDateString('en-GB').slice(3)),
    fc.integer({ min: 1_000, max: 5_000_000 }).map((price) => price.toLocaleString('en-US')),
    fc.integer({ min: 20, max: 50 }).map((size) => `${size} mm`),
  );
  const clean = fc.property(fc.array(fact), fc.constantFrom(' ', ', ', ' - '), (facts, gap) => {
    expect(findContactDetails(facts.join(gap))).toEqual([]);
  });
  fc.assert(clean, SEEDED);
});

test('odd text hides no phone after it, and findings quote the input', () => {
  const quoted = fc.property(oddText, (noise) => {
    const text = `${noise} call 050-555-0142`;
    const found = findContactDetails(text);
    expect(found.at(-1)).toEqual({ kind: 'phone', text: '050-555-0142' });
    for (const detail of found) expect(text).toContain(detail.text);
  });
  fc.assert(quoted, SEEDED);
});

test.each(['1', '0 ', 'a', 'a.', 'a@', 'a-', ' ', ' dot ', '(at)', 'one', '*', '\u05b8', 'ﷺ'])(
  'a flood of "%s" hides no phone after it',
  (piece) => {
    expect(kinds(`${flood(piece)} call 050-555-0142`)).toEqual(['phone']);
  },
);
