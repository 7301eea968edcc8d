import { lowerBound } from '../../catalogue/lowerBound';

/** Sorted terms, each beside what it stands for. */
interface Lexicon<T> {
  terms: string[];
  values: T[][];
}

export function addTo<Key, T>(groups: Map<Key, T[]>, key: Key, value: T): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function toLexicon<T>(groups: Map<string, T[]>): Lexicon<T> {
  const terms = [...groups.keys()].sort();
  return { terms, values: terms.map((term) => groups.get(term) ?? []) };
}

/** The part of a lexicon whose terms start with `prefix`. */
export function startingWith<T>({ terms, values }: Lexicon<T>, prefix: string): Lexicon<T> {
  const from = lowerBound(terms, prefix);
  const to = terms[from]?.startsWith(prefix) ? lowerBound(terms, `${prefix}\uffff`) : from;
  return { terms: terms.slice(from, to), values: values.slice(from, to) };
}
