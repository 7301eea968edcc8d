/** Accents, Hebrew points, apostrophes, geresh and invisible controls, none of which ends a word. */
const SILENT =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u05f3\u05f4'"`\u2018\u2019\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const WORD = /[a-z]+|[0-9]+|[א-ת]+|[\u0370-\u052f\u0620-\u064a\u3041-\ud7a3]+/g;

const FOLDED: Record<string, string> = {
  ...{ ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' },
  ...{ ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l' },
};
const FOLDABLE = new RegExp(`[${Object.keys(FOLDED).join('')}]`, 'g');

/** V and X are left out: in a watch's name they are letters. */
const ROMAN = new Map(
  'i ii iii iv - vi vii viii ix - xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii'
    .split(' ')
    .map((numeral, index) => [numeral, String(index + 1)]),
);

/** Runs of one script or of digits, in lower case and without accents or final letters. */
export const words = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(FOLDABLE, (letter) => FOLDED[letter] ?? letter)
    .match(WORD) ?? [];

/** These two judge one of `words` by its first character. */
export const isHebrew = (word: string): boolean => word >= 'א' && word < '\u05eb';
export const isNumber = (word: string): boolean => word >= '0' && word < ':';

/** "ll" is how II is often typed, since the two look alike. */
export const arabicNumeral = (word: string): string =>
  ROMAN.get(word === 'll' ? 'ii' : word) ?? word;

export const nameWords = (text: string): string[] => words(text).map(arabicNumeral);

/** The same for every way of spacing, casing and punctuating one name. */
export const nameKey = (text: string): string => nameWords(text).join('');
