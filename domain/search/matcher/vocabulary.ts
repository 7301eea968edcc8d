import { oncePer } from '../../catalogue/oncePer';
import { BRANDS, spellings, type Brand, type Named } from '../../watches/brands';
import { FEATURE_WORDS, VARIANT_WORDS } from '../../watches/descriptors';
import { NICKNAMES, type Nickname } from '../../watches/nicknames';
import { withoutZeros } from '../../watches/referenceForms';
import { isNumber, nameKey, nameWords } from '../../watches/words';
import { addTo, toLexicon } from './lexicon';
import { soundOf } from './sound';

const MOST_JOINED = 3;

/** What finds a name: each of its words, and neighbours run together ("royaloak", "1159"). */
export function termsOf(parts: readonly string[]): string[] {
  const terms: string[] = [];
  parts.forEach((first, start) => {
    const numeric = isNumber(first);
    if (first[0] === '0') terms.push(withoutZeros(first));
    let run = '';
    for (const part of parts.slice(start, start + MOST_JOINED)) {
      if (isNumber(part) !== numeric) break;
      terms.push((run += part));
    }
  });
  return terms;
}

/** "Master" and "מאסטר", from a name whose two languages agree word for word. */
function wordPairs({ name, he }: Named): string[][] {
  const [english, hebrew] = [nameWords(name), nameWords(he)];
  if (english.length !== hebrew.length) return [];
  return english.flatMap((word, at) => (word.length > 2 ? [[word, hebrew[at] ?? word]] : []));
}

const build = oncePer((brands: readonly Brand[]) => {
  const lines = brands.flatMap(({ models }) => models);
  /** Every known term, with the brands and lines that it names, if any. */
  const owners = new Map<string, Named[]>();
  /** A word and the number that completes it, such as "explorer2". */
  const numbered = new Set<string>();
  for (const named of [...brands, ...lines]) {
    const names = spellings(named).map(nameWords);
    for (const term of new Set(names.flatMap(termsOf))) addTo(owners, term, named);
    for (const parts of names) {
      parts.forEach((part, at) => at > 0 && isNumber(part) && numbered.add(parts[at - 1] + part));
    }
  }

  /** For words in a seller's own text, the terms that mean the same. */
  const synonyms = new Map<string, string[]>();
  const groups = [...VARIANT_WORDS, ...FEATURE_WORDS, ...NICKNAMES.map(({ names }) => names)];
  for (const group of [...groups.map((names) => names.map(nameKey)), ...lines.flatMap(wordPairs)]) {
    for (const term of group) {
      synonyms.set(term, [...new Set([...(synonyms.get(term) ?? []), ...group])]);
      if (!owners.has(term)) owners.set(term, []);
    }
  }

  const nicknames = new Map<string, Nickname[]>();
  for (const nickname of NICKNAMES) {
    for (const name of nickname.names) addTo(nicknames, nameKey(name), nickname);
  }

  const bySound = new Map<string, string[]>();
  /** Terms by each of their first two letters, one of which survives any single slip. */
  const byOpening = new Map<string, string[]>();
  for (const term of owners.keys()) {
    if (isNumber(term)) continue;
    addTo(bySound, soundOf(term), term);
    for (const letter of new Set(term.slice(0, 2))) addTo(byOpening, letter, term);
  }

  const [lexicon, sounds] = [toLexicon(owners), toLexicon(bySound)];
  return { owners, lexicon, bySound, sounds, byOpening, synonyms, nicknames, numbered };
});

/** All that our own lists say. It never depends on what is on sale. */
export const vocabulary = () => build(BRANDS);
