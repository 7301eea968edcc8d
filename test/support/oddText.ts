import fc from 'fast-check';

export const SEEDED = { seed: 5711, numRuns: 300 };

const PIECES = [...'059.,-/@*+ \n\u200f\u202e\u05b8\ud800ﷺ½İk₪', 'dot', 'com', 'אלף', 'five'];

/** Any Unicode at all, or a jumble of the pieces that our parsers react to. */
export const oddText = fc.oneof(
  fc.string({ unit: 'binary', size: 'medium' }),
  fc.string({ unit: 'grapheme', size: 'medium' }),
  fc.string({ unit: fc.constantFrom(...PIECES), size: 'medium' }),
);

/** Long enough that a pattern which backtracks would hang the test. */
export const flood = (piece: string) => piece.repeat(Math.ceil(120_000 / piece.length));
