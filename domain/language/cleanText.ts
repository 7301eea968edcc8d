const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Controls, invisible formatting and broken surrogates. The joiner stays, because emoji need it. */
const UNPRINTABLE = /(?![\n\t\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;
/** No script stacks more. A taller pile covers other lines, and takes quadratic time to normalise. */
const STACKED_MARKS = /(\p{M}{8})\p{M}+/gu;

const printable = (text: string) =>
  text
    .replace(LINE_BREAKS, '\n')
    .replace(UNPRINTABLE, '')
    .replace(STACKED_MARKS, '$1')
    .normalize('NFC');

const collapseSpaces = (line: string) => line.replace(/\s+/g, ' ').trim();

/** One line of public text, as it is stored. */
export const cleanLine = (text: string): string => collapseSpaces(printable(text));

/** Public text that keeps its line breaks, with at most one empty line in a row. */
export const cleanParagraphs = (text: string): string =>
  printable(text)
    .split('\n')
    .map(collapseSpaces)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
