/** Whether `slips` edits or swaps turn the rest of `word` into the rest, or a start, of `term`. */
function aligns(
  word: string,
  term: string,
  slips: number,
  partly: boolean,
  i: number,
  j: number,
): boolean {
  while (i < word.length && word[i] === term[j]) {
    i++;
    j++;
  }
  if (j > term.length) return false;
  if (i >= word.length) return partly || term.length - j <= slips;
  if (slips === 0) return false;
  const swapped = word[i] === term[j + 1] && word[i + 1] === term[j];
  return (
    (swapped && aligns(word, term, slips - 1, partly, i + 2, j + 2)) ||
    aligns(word, term, slips - 1, partly, i + 1, j + 1) ||
    aligns(word, term, slips - 1, partly, i + 1, j) ||
    aligns(word, term, slips - 1, partly, i, j + 1)
  );
}

/** The terms one slip away. Four letters are too few to tell what a wrong first one stood for. */
export function oneSlipFrom(word: string, terms: readonly string[]): string[] {
  const { length } = word;
  if (length < 4) return [];
  return terms.filter(
    (term) =>
      term.length <= length + 1 &&
      term.length >= Math.max(4, length - 1) &&
      (length > 4 || term[0] === word[0] || term[1] === word[0]) &&
      aligns(word, term, 1, false, 0, 0),
  );
}

export const twoSlipsFrom = (word: string, terms: readonly string[]): string[] =>
  word.length < 7
    ? []
    : terms.filter(
        (term) => Math.abs(term.length - word.length) <= 2 && aligns(word, term, 2, false, 0, 0),
      );

/** The terms that a word with one slip in it is on its way to. */
export const startedWithSlip = (word: string, terms: readonly string[]): string[] =>
  word.length < 5 ? [] : terms.filter((term) => aligns(word, term, 1, true, 0, 0));
