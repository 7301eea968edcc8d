import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { type DigitGroup, digitRuns } from './digitRuns';
import { innocentNumbers } from './innocentNumbers';
import { getTextAfter, type Span, spansOf, textBefore } from './plainText';

/** Mobile, VoIP and landline. Ranges not yet allocated count too. */
const ISRAELI = /^(?:0|(?:00)?9720?)(?:5\d{8}|7[1-9]\d{7}|[23489][2-9]\d{6})$/;
const BUSINESS_LINE =
  /^1[-. ]{0,3}(?:[789]00|80[19]|599)[-. ]{0,3}(?:\d{3}[-. ]{0,3}\d{3}|\d\d(?:[-. ]\d\d){2})$/;
const DIGITS = { fewest: 9, most: 17 };

/** Grouped the way Israelis write a phone, which no date or reference excuses. */
const USUAL_GROUPING =
  /^(?:\d+|(?:0|972[-. (0)]{0,5})\d\d?(?:[-.) ]{1,3}\d{3}[-. ]{0,3}(?:\d{4}|\d\d[- ]\d\d)|\D{1,3}\d{7}))$/;
/** A mobile without its zero, and an American number without its +1. */
const PREFIX_LEFT_OUT =
  /^(?:5[0-58][- ]?\d{3}[- ]?\d{4}|(?:1-)?[2-9]\d\d(?:\) ?|[-.])[2-9]\d\d[-.]\d{4})$/;
/** Hebrew writers often put the prefix on the right. */
const PREFIX_LAST = /^(?:\d{7}|\d{4}-\d{3}) ?- ?05\d$/;
/** Serial and company numbers can have nine digits and start with a 5. */
const SERIAL_LABEL = /(?:serial|s\/?n|ref|case|movement|סידורי|סריאלי|דגם|ח[."]?פ|עוסק)\D{0,12}$/;
const INSIDE_A_CODE = /\d[a-z]{0,4}[-./]?$/;

/** *2345, typed from either side. A year, or stars in pairs for emphasis, is not one. */
const STAR_NUMBER =
  /(?:(?<![\w*])\*|כוכבית ?-? ?)(?!19|20[0-3])\d{4}(?![\w/]|[^*\n]{0,40}\*)|(?<![\w.,/-])(?!19|20[0-3])\d{4}\*(?![\w*])(?<!\*[^*\n]{0,44}\*)/g;
/** Beside these, an asterisk is a footnote or a bullet. */
const QUANTITY_LABEL = /(?:price|מחיר|₪|\bcal|calibre|caliber)[ .:]{0,3}$/;
const QUANTITY_UNIT = /^ ?(?:₪|ש"?ח(?![א-ת])|nis|ils|movement)/;

/** A mobile prefix and seven digits with a few words between them, in either order. */
const SPLIT_MOBILE =
  /(?<![\w.,/-]|rm )(?:05\d[^\d\n]{1,16}(?<![a-z])\d{3}-?\d{4}|\d{3}-?\d{4}[^\d\n]{1,16}(?<![a-z]|rm )05\d)(?!\w|[.,/-]\d)/g;
const EDITION_LABEL = /\bno\b|#|edition|מהדורה/;

function findStarNumbers(plain: string): Span[] {
  return spansOf(plain, STAR_NUMBER).filter(
    ({ start, end }) =>
      !QUANTITY_LABEL.test(textBefore(plain, start)) &&
      !QUANTITY_UNIT.test(getTextAfter(plain, end)),
  );
}

function findSplitMobiles(plain: string): Span[] {
  return spansOf(plain, SPLIT_MOBILE).filter(({ start, end }) => {
    const gap = plain.slice(start, end).replace(/\d/g, '');
    const isSerial = SERIAL_LABEL.test(textBefore(plain, start)) || SERIAL_LABEL.test(gap);
    return !isSerial && !EDITION_LABEL.test(gap);
  });
}

interface Candidate {
  digits: string;
  written: string;
  /** The few characters in front of it. */
  before: string;
}

function isSurelyPhone({ digits, written, before }: Candidate): boolean {
  if (BUSINESS_LINE.test(written)) return true;
  if (USUAL_GROUPING.test(written) && ISRAELI.test(digits)) return true;
  const international = /(?:\+|plus|פלוס)[ (]{0,2}$/.test(before) && !/[,:/]/.test(written);
  return international && digits.length > DIGITS.fewest && isPossiblePhoneNumber(`+${digits}`);
}

function couldBeDialled({ digits, written, before }: Candidate): boolean {
  if (INSIDE_A_CODE.test(before)) return false;
  if (ISRAELI.test(digits) || PREFIX_LAST.test(written)) return true;
  if (/^00[1-9]\d{9}/.test(digits)) return isPossiblePhoneNumber(`+${digits.slice(2)}`);
  // Five digits and four are a reference and a year.
  return PREFIX_LEFT_OUT.test(written) && !/^\d{5}\D/.test(written) && !SERIAL_LABEL.test(before);
}

export function findPhones(plain: string, plainBrand: string): Span[] {
  const innocent = new Uint8Array(plain.length);
  for (const { start, end } of innocentNumbers(plain, plainBrand)) innocent.fill(1, start, end);

  /** Every number that starts with the first of these groups and ends with a whole group. */
  function phonesFrom(start: number, groups: DigitGroup[]): Span[] {
    const before = textBefore(plain, start);
    const phones: Span[] = [];
    let digits = '';
    let excused = false;
    for (const group of groups) {
      digits += group.digits;
      excused ||= innocent[group.start] === 1;
      if (digits.length > DIGITS.most) break;
      if (digits.length < DIGITS.fewest) continue;
      const candidate = { digits, written: plain.slice(start, group.end), before };
      if (isSurelyPhone(candidate) || (!excused && couldBeDialled(candidate))) {
        phones.push({ start, end: group.end });
      }
    }
    return phones;
  }

  return digitRuns(plain)
    .flatMap((run) =>
      run.flatMap(({ start }, at) => phonesFrom(start, run.slice(at, at + DIGITS.most))),
    )
    .concat(findStarNumbers(plain), findSplitMobiles(plain));
}
