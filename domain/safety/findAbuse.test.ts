import fc from 'fast-check';
import { flood, oddText, SEEDED } from '@/test/support/oddText';
import { CITIES } from '../places/cities';
import { BRANDS, spellings } from '../watches/brands';
import { findAbuse } from './findAbuse';

test.each([
  'FUCK',
  'fuuuucking',
  'f.u.c.k',
  'f*ck',
  'sh1t',
  'b!tch',
  'a$$hole',
  'ｆｕｃｋ',
  'cock',
  'bullshit',
  'בן זונה',
  'בנזונה',
  'והזונות',
  'זוֹנָה',
  'ז ו נ ה',
  'ז.ו.נ.ה',
  'זוווונה',
  'ז1נה',
  'מזדיינ',
  'כוסאמק',
  'כוס אמק',
  'שרמוטה',
  'על הזין',
  'מוות לערבים',
])('%s is found as typed', (word) => {
  expect(findAbuse(`Rolex, ${word}, 2021`)).toEqual([word]);
});

test.each([
  'Hand-engraved balance cock',
  'Analog, analogue and ana-digi',
  'Presage Cocktail Time',
  'Breitling Cockpit',
  'Assembled and assessed in Scunthorpe, assay mark, brass, glass',
  'Unisex, from Essex',
  'Advance and retardation',
  'Ref A55 FK 5H17',
  "It's hit no door, the pen is included",
  'Cumberland circumference, titanium, shiitake',
  'כוס קפה',
  'מגזין שעונים',
  'דמי מזונות',
  'הזין את הפרטים, מזין, מאזין',
  'תחת אחריות',
  'אחראי, אחראית, מחר',
  'זה רכושי',
  'שעון זין 556',
  'לנגה & זונה',
  'השעון מפגר בשתי שניות',
  'אריזונה',
  'ח.ר. אלקטרוניקה',
])('%s is not abuse', (text) => {
  expect(findAbuse(text)).toEqual([]);
});

test('no name of a brand, a model or a city is abuse', () => {
  const watches = BRANDS.flatMap((brand) => [brand, ...brand.models]).flatMap(spellings);
  const cities = CITIES.flatMap(({ en, he }) => [en, he]);
  expect([...watches, ...cities].flatMap(findAbuse)).toEqual([]);
});

test('odd text hides no abuse after it', () => {
  const found = fc.property(oddText, (noise) => {
    expect(findAbuse(`${noise}, shit, שרמוטה`).slice(-2)).toEqual(['shit', 'שרמוטה']);
  });
  fc.assert(found, SEEDED);
});

test.each(['f', 'a ', 's.', 'ז', 'ו', 'ב ', 'בן ', '*'])(
  'a flood of "%s" hides no abuse',
  (piece) => {
    expect(findAbuse(`${flood(piece)}, shit`)).toEqual(['shit']);
  },
);
