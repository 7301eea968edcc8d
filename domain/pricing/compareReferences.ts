import { referenceForms } from '../watches/referenceForms';
import { sumOf } from './weighted';

const MAX_LENGTH = 24;

// These add up to less than 1, so that only the same code is at no distance.
const OPENING_SHARE = 0.25;
const PAIRS_SHARE = 0.7;
const LEAST_RARITY = 0.5;

const UNKNOWN_GAP = 0.8;
/** A watch without a reference is priced a little more like others without one. */
const UNKNOWN_TO_KNOWN_GAP = 0.88;

/** A reference's barest form: "PAM 00979" is "979". Empty for none, and for words such as "N/A". */
export function referenceCode(brand: string, reference: string): string {
  const numbered = referenceForms(brand, reference).filter((form) => /\d/.test(form));
  return numbered.pop()?.slice(0, MAX_LENGTH) ?? '';
}

/** The marks let a pair of characters say that it opens or closes the code. */
const marked = (code: string): string => `^${code}$`;

function sharedOpening(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/**
 * How far a code is from each of its model's: 0 when the same, 1 with nothing in common.
 * A shared opening means one family. Shared pairs of characters catch a material or dial code
 * further in, and a pair that few references have says more.
 */
export function compareReferences(code: string, codes: string[]): (other: string) => number {
  if (!code) return (other) => (other ? UNKNOWN_TO_KNOWN_GAP : UNKNOWN_GAP);

  const distinct = [...new Set(codes)].filter(Boolean);
  const texts = distinct.map(marked);
  const pairs = Array.from({ length: code.length + 1 }, (_, at) => {
    const pair = marked(code).slice(at, at + 2);
    const holders = sumOf(texts, (text) => Number(text.includes(pair)));
    return { pair, rarity: LEAST_RARITY + Math.log((texts.length + 1) / (holders + 1)) };
  });
  const allPairs = sumOf(pairs, ({ rarity }) => rarity);

  function gapTo(other: string): number {
    if (other === code) return 0;
    const text = marked(other);
    const shared = sumOf(pairs, ({ pair, rarity }) => (text.includes(pair) ? rarity : 0));
    const opening = sharedOpening(code, other);
    return 1 - OPENING_SHARE * (opening / code.length) - PAIRS_SHARE * (shared / allPairs);
  }

  const gaps = new Map(distinct.map((other) => [other, gapTo(other)]));
  return (other) => gaps.get(other) ?? UNKNOWN_GAP;
}
