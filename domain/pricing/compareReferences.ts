import { sumOf } from './weighted';

const MAX_LENGTH = 24;

// These add up to less than 1, so that only the same code is at no distance.
const OPENING_SHARE = 0.25;
const PAIRS_SHARE = 0.7;
const LEAST_RARITY = 0.5;

const UNKNOWN_GAP = 0.8;
/** A watch without a reference is priced a little more like others without one. */
const UNKNOWN_TO_KNOWN_GAP = 0.88;

/** "PAM 00979" and "pam979" are both "PAM979". Empty when there is no reference. */
export const referenceCode = (reference: string | null | undefined): string =>
  (reference ?? '')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^REF(?:ERENCE)?/, '')
    .replace(/^([A-Z]*)0+/, '$1')
    .slice(0, MAX_LENGTH);

/** The marks let a pair of characters say that it opens or closes the code. */
const marked = (code: string): string => `^${code}$`;

/** How much of the start of `a` is anywhere in `b`, since sellers drop a maker's "Q" or "PAM". */
function openingFound(a: string, b: string): number {
  let length = 0;
  while (length < a.length && b.includes(a.slice(0, length + 1))) length++;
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
    const opening = Math.max(openingFound(code, other), openingFound(other, code));
    return 1 - OPENING_SHARE * (opening / code.length) - PAIRS_SHARE * (shared / allPairs);
  }

  const gaps = new Map(distinct.map((other) => [other, gapTo(other)]));
  return (other) => gaps.get(other) ?? UNKNOWN_GAP;
}
