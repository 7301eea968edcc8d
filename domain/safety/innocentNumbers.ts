import { type Span, spansOf } from './plainText';

/** Keeps a shape from matching part of a longer number. */
const whole = (shape: RegExp) => new RegExp(`(?<!\\d[.,/]?)(?:${shape.source})(?![.,/]?\\d)`, 'g');

const EVERYDAY = [
  // Dates: 03.05.2021, 3/5/21, 09/2024, 2021-05-03, 2021.
  /[0-3]?\d([-./])(?:0?[1-9]|1[0-2])\1(?:19|20)\d\d/,
  /[0-3]?\d([./])(?:0?[1-9]|1[0-2])\1\d\d/,
  /(?:0?[1-9]|1[0-2])(?:[-./](?:19|20)|[./])\d\d/,
  /(?:19|20)\d\d([-./])[01]\d\1[0-3]\d/,
  /(?<= )(?:19[2-9]|20[0-3])\d/,
  // A time, a price, a numbered edition and a measurement.
  /[0-2]?\d(?::[0-5]\d|[03]0 ?- ?[0-2]\d[03]0)/,
  /[1-9]\d{0,2}(?:,\d{3}){1,2}/,
  /\d{1,4} ?\/ ?[1-9]\d{1,3}(?![- ]\d{4})/,
  /[1-9]\d{1,3}(?:\.\d)? ?(?:mm|m|h|atm|bar|מ"?מ|מטר)(?![a-zא-ת])/,
].map(whole);

/** The makers whose references hold enough digits to be dialled. */
const REFERENCES = [
  {
    // Metal, case and calibre, then dial and strap: 03.2040.400/21.C496.
    maker: /zenith|זניט|זנית/,
    shape:
      /\d\d[-. ]\d{4}[-. ](?:[46]\d\d|(?:3[06]|4[0-8]|50|61|88|90)\d\d)(?!\d)(?:\/\d\d(?!\d))?|\d{9,10}\/\d\d\.?[a-z]{1,2}\d/g,
  },
  {
    // Movement, case and dial, then strap: 01 733 7766 4185-07 8 22 05PEB.
    maker: /oris|אוריס/,
    shape: /(?:01 ?)?[1-9]\d\d ?[3-8]\d{3} ?[1-9]\d{3}(?:[- ]{1,3}07 ?\d ?\d\d ?\d\d)?/g,
  },
  { maker: /omega|אומגה/, shape: /[1-9]\d\d(?:\.\d\d){4}\.\d{3}|[1-9]\d{3}\.\d\d\.\d\d/g },
  { maker: /panerai|פנראי/, shape: /(?:pam|fer) ?0[0-2]\d{3}(?!\d)/g },
  { maker: /longines|לונג'?ין/, shape: /l\d\.\d{3}\.\d\.\d\d\.\d/g },
  { maker: /glashutte|גלאסהוטה/, shape: /[12](?:-\d\d){5}/g },
  { maker: /blancpain|בלאנפיין/, shape: /[1-9]\d{3}[a-z]{0,2}[- ]\d{4}[- ][a-z]?\d\d/g },
];

/** Where numbers mean something other than a phone, for the listing's brand or one that it names. */
export function innocentNumbers(plain: string, plainBrand: string): Span[] {
  const references = REFERENCES.filter(({ maker }) => maker.test(plainBrand) || maker.test(plain));
  return [...EVERYDAY, ...references.map(({ shape }) => shape)].flatMap((shape) =>
    spansOf(plain, shape),
  );
}
