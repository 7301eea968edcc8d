import { LISTING_LIMITS } from '../listings/limits';
import type { ListingSummary } from '../listings/types';
import type { Named } from '../watches/brands';
import { canonicalBrand, findBrand } from '../watches/names';
import { referenceForms } from '../watches/referenceForms';
import { isNumber, nameKey } from '../watches/words';
import type { SearchCriteria, SearchFilters } from './criteria';
import { describeName } from './matcher/describeName';
import { parseQuery, type Reading } from './matcher/parseQuery';
import { SHORTEST_SOUND, type Probe } from './matcher/probes';
import { soundOf } from './matcher/sound';
import { vocabulary } from './matcher/vocabulary';

/** Firestore's limit for `array-contains-any`. */
const MOST_KEYS = 30;

/** A key is `kind:text`. Beside each kind is a guess at the share of listings that hold one key. */
const SHARES = {
  ...{ any: 1, condition: 0.3, brand: 0.1, city: 0.08, line: 0.01 },
  ...{ initial: 0.005, refStart: 0.01, ref: 0.001, word: 0.001, sound: 0.001 },
};
type Kind = keyof typeof SHARES;
type Key = `${Kind}:${string}`;

/** Every listing holds this, for searches that nothing narrows. */
const ANY_LISTING: Key = 'any:';
/** Every search holds this, for listings with too many keys. */
const ANY_SEARCH = 'all';

const START = 3;

const distinct = <T>(values: T[]): T[] => [...new Set(values)];
const shareOf = (key: Key) => SHARES[key.slice(0, key.indexOf(':')) as Kind];
const brandKey = (brand: string): Key => `brand:${nameKey(canonicalBrand(brand))}`;
const wordKey = (term: string): Key => `word:${term.slice(0, START)}`;
const initialKey = (term: string): Key => `initial:${term.slice(0, 1)}`;
const soundKey = (sound: string): Key => `sound:${sound.slice(0, SHORTEST_SOUND)}`;
const ownerKey = (owner: Named): Key =>
  'models' in owner ? brandKey(owner.name) : `line:${nameKey(owner.name)}`;

/** The keys of a reference's start, the most telling first. */
function referenceKeys(text: string): Key[] {
  const key = (kind: Kind, length: number): Key[] =>
    text.length >= length ? [`${kind}:${text.slice(0, length)}`] : [];
  return [...key('ref', 5), ...key('refStart', isNumber(text) ? 3 : 2)];
}

/** The broad keys come in price bands too, each twice as high as the last. */
const isBanded = (key: Key) => /^(any|brand|line):/.test(key);
const bandOf = (price: number) =>
  32 - Math.clz32(Math.min(price, LISTING_LIMITS.maxPriceIls) / LISTING_LIMITS.minPriceIls / 4);
const inBand = (key: Key, band: number) => `${key}@${band}`;

/** A listing that answers the probe holds one of these. */
function probeKeys(probe: Probe): Key[] {
  switch (probe.kind) {
    case 'anything':
      return [ANY_LISTING];
    case 'term':
      return [wordKey(probe.text), ...(vocabulary().owners.get(probe.text) ?? []).map(ownerKey)];
    case 'freePrefix':
      return [probe.text.length < START ? initialKey(probe.text) : wordKey(probe.text)];
    case 'freeTypo':
      return [initialKey(probe.text)];
    case 'freeSound':
      return [soundKey(probe.text)];
    case 'reference':
      return [referenceKeys(probe.text)[0] ?? (probe.brand ? brandKey(probe.brand) : ANY_LISTING)];
  }
}

/** Of lists that each hold a key of every match, the one that the fewest other listings share. */
function narrowest(lists: Key[][]): Key[] {
  const share = (keys: Key[]) => keys.reduce((total, key) => total + shareOf(key), 0);
  return lists
    .map(distinct)
    .filter((keys) => keys.length < MOST_KEYS)
    .reduce((best, keys) => (share(keys) < share(best) ? keys : best), [ANY_LISTING]);
}

/** Every word must be covered by some span, so any one word's spans are enough to watch for. */
const readingKeys = ({ wordCount, spans }: Reading): Key[] =>
  narrowest(
    Array.from({ length: wordCount }, (_, word) =>
      spans
        .filter(({ from, to }) => from <= word && word < to)
        .flatMap(({ probes }) => probes.flatMap(probeKeys)),
    ),
  );

function inPriceBands(keys: Key[], { minPrice, maxPrice }: SearchFilters): string[] {
  if (minPrice === null && maxPrice === null) return keys;
  const [low, high] = [bandOf(Math.max(0, minPrice ?? 0)), bandOf(maxPrice ?? Infinity)];
  const bands = Array.from({ length: high - low + 1 }, (_, step) => low + step);
  const banded = keys.flatMap((key) => (isBanded(key) ? bands.map((b) => inBand(key, b)) : [key]));
  return banded.length < MOST_KEYS ? banded : keys;
}

/** Stored with a saved search. They share a key with `listingKeys` of every listing that matches. */
export function criteriaKeys({ query, filters }: SearchCriteria): string[] {
  const choices: Key[][] = [
    filters.brands.map(brandKey),
    filters.cities.map((city): Key => `city:${city}`),
    filters.conditions.map((condition): Key => `condition:${condition}`),
  ];
  const keys = narrowest([
    parseQuery(query).flatMap(readingKeys),
    ...choices.filter((list) => list.length > 0),
  ]);
  return [...inPriceBands(keys, filters), ANY_SEARCH];
}

/** At most 30 keys, for finding the saved searches that may match with `array-contains-any`. */
export function listingKeys(summary: ListingSummary): string[] {
  const maker = findBrand(summary.brand);
  const { owners, terms } = describeName(maker, summary);
  const free = terms.filter((term) => !vocabulary().owners.has(term));
  const sounds = free.filter((term) => !isNumber(term)).map(soundOf);
  const plain = distinct<Key>([
    ANY_LISTING,
    brandKey(summary.brand),
    `city:${summary.city}`,
    `condition:${summary.condition}`,
    ...owners.map(ownerKey),
    ...terms.map(wordKey),
    ...free.map(initialKey),
    ...sounds.filter((sound) => sound.length >= SHORTEST_SOUND).map(soundKey),
    ...referenceForms(maker?.name ?? '', summary.reference ?? '').flatMap(referenceKeys),
  ]);
  const band = bandOf(summary.priceIls);
  const keys = [...plain, ...plain.filter(isBanded).map((key) => inBand(key, band))];
  return keys.length > MOST_KEYS ? [ANY_SEARCH] : keys;
}
