import type { Span } from './plainText';

export interface DigitGroup extends Span {
  digits: string;
}

const NUMBER_NAMES = `0 zero oh nought אפס|1 one אחת אחד|2 two שתיים שתים שניים שנים
3 three שלוש שלש שלושה|4 four ארבע ארבעה|5 five חמש חמישה|6 six שש שישה|7 seven שבע שבעה
8 eight שמונה|9 nine תשע תשעה|10 ten עשר|11 eleven|12 twelve|13 thirteen|14 fourteen|15 fifteen
16 sixteen|17 seventeen|18 eighteen|19 nineteen|20 twenty עשרים|30 thirty שלושים|40 forty ארבעים
50 fifty חמישים|60 sixty שישים|70 seventy שבעים|80 eighty שמונים|90 ninety תשעים`;

const DIGITS_BY_NAME = new Map(
  NUMBER_NAMES.split(/[|\n]/).flatMap((row) => {
    const [digits = '', ...names] = row.split(' ');
    return names.map((name) => [name, digits] as const);
  }),
);
const longestFirst = [...DIGITS_BY_NAME.keys()].sort((a, b) => b.length - a.length);
const NUMBER_NAME = new RegExp(`ו?(${longestFirst.join('|')})`, 'g');

const REPEATS = new Map([
  ['double', 2],
  ['triple', 3],
  ['פעמיים', 2],
]);
const SPOKEN_SEPARATOR =
  /^(?:dash|hyphen|dot|slash|space|then|hundred|x|מקף|נקודה|סלש|רווח|ואז|ו?אחר|כך|מאות)$/;
const LONGEST_GAP = 8;

/** The digits that a word spells or resembles: "five", "ושתיים", the O of "O5O". */
function digitsOf(word: string): string | null {
  const read =
    /^[oils]{1,3}$/.test(word) && !/^(?:is|so|ss|oil)$/.test(word)
      ? word.replace(/o/g, '0').replace(/[il]/g, '1').replace(/s/g, '5')
      : word.replace(NUMBER_NAME, (_, name: string) => DIGITS_BY_NAME.get(name) ?? name);
  return /^\d+$/.test(read) ? read : null;
}

/** Sequences of numbers with only punctuation between them, however each is written. */
export function digitRuns(plain: string): DigitGroup[][] {
  const runs: DigitGroup[][] = [];
  let run: DigitGroup[] = [];
  let previous = { word: '', end: 0 };
  for (const { 0: word, index: start } of plain.matchAll(/\d+|[a-z]+|[^\P{L}a-z]+/gu)) {
    const end = start + word.length;
    const digits = digitsOf(word)?.repeat(REPEATS.get(previous.word) ?? 1);
    const continues = digits || REPEATS.has(word) || SPOKEN_SEPARATOR.test(word);
    if (!continues || plain.slice(previous.end, start).trim().length > LONGEST_GAP) run = [];
    if (digits) {
      const last = run.at(-1);
      if (!last) runs.push(run);
      // "Forty two" is 42, not 402.
      else if (/(?:ty|ים)$/.test(previous.word) && /^\d0[1-9]$/.test(last.digits + digits)) {
        last.digits = last.digits.charAt(0);
      }
      run.push({ digits, start, end });
    }
    previous = { word, end };
  }
  return runs;
}
