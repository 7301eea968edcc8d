export type TextDirection = 'ltr' | 'rtl';

const ISOLATED_TEXT = /[\u2066-\u2068][^\u2069]*/g;
const LETTER = /\p{L}/u;
/** The Hebrew and Arabic blocks and their presentation forms. */
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufefc]/;

/** Returns the direction of the first letter of `text` outside bidi isolates, or null. */
export function detectDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(text.replace(ISOLATED_TEXT, ''))?.[0];
  if (!letter) return null;
  return RTL_LETTER.test(letter) ? 'rtl' : 'ltr';
}
