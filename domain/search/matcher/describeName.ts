import { spellings, type Brand, type Named } from '../../watches/brands';
import { findLine } from '../../watches/names';
import { nameWords } from '../../watches/words';
import { termsOf, vocabulary } from './vocabulary';

const MOST_LINE_WORDS = 5;

/** The Explorer is also "Explorer I", so its names must not pass to the Explorer II. */
const isNumbered = (line: Named) => /\d/.test(spellings(line).join());

/**
 * What finds a brand and model: every spelling of `owners`, which are its maker and the lines that
 * its text mentions, and `terms`, which are the rest of the seller's words and their synonyms.
 */
export function describeName(
  known: Brand | undefined,
  { brand, model }: { brand: string; model: string },
): { owners: Named[]; terms: string[] } {
  const { synonyms, owners: ownersOf } = vocabulary();
  const parts = nameWords(model);
  const owners: Named[] = known ? [known] : [];
  const terms = termsOf(parts).concat(known ? [] : termsOf(nameWords(brand)));

  for (let from = 0; from < parts.length; from++) {
    let inLongerLine = false;
    for (let to = Math.min(parts.length, from + MOST_LINE_WORDS); to > from; to--) {
      const key = parts.slice(from, to).join('');
      const same = synonyms.get(key);
      if (same) terms.push(...same);
      const line = findLine(known, key);
      if (!line) continue;
      if (!owners.includes(line) && !(inLongerLine && isNumbered(line))) owners.push(line);
      inLongerLine = true;
    }
  }
  const isOwned = (term: string) => ownersOf.get(term)?.some((owner) => owners.includes(owner));
  return { owners, terms: [...new Set(terms)].filter((term) => !isOwned(term)) };
}
