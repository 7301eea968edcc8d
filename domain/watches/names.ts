import { BRANDS, spellings, type Brand, type Named } from './brands';
import { isHebrew, nameKey, nameWords, words } from './words';

/** Hebrew writes a foreign name with or without vowel letters, and with either T or K. */
const looseKey = (key: string): string =>
  key.length < 5 || !isHebrew(key)
    ? key
    : key.replace(/[אי]/g, '').replace(/ת/g, 'ט').replace(/כ/g, 'ק');

const tables = new Map<readonly Named[], Map<string, number>>();

function lookUp<T extends Named>(list: readonly T[], key: string): T | undefined {
  let table = tables.get(list);
  if (!table) {
    const keys = list.flatMap((named, at) =>
      spellings(named).map((spelling) => [nameKey(spelling), at] as const),
    );
    table = new Map([...keys.map(([key, at]) => [`~${looseKey(key)}`, at] as const), ...keys]);
    tables.set(list, table);
  }
  return list[table.get(key) ?? table.get(`~${looseKey(key)}`) ?? -1];
}

export const findBrand = (text: string): Brand | undefined => lookUp(BRANDS, nameKey(text));

/** `key` is a `nameKey`. */
export const findLine = (brand: Brand | undefined, key: string): Named | undefined =>
  brand && lookUp(brand.models, key);

/** The English name of a known brand, however it was typed. Other text stays as it is. */
export const canonicalBrand = (text: string): string => findBrand(text)?.name ?? text;

/** The English name of one of the brand's lines, however it was typed. Other text stays as it is. */
export const canonicalModel = (brand: string, text: string): string =>
  findLine(findBrand(brand), nameKey(text))?.name ?? text;

/** The brand's lines with a word that starts as typed; those that start so themselves lead. */
export function suggestModels(brand: string, typed: string): Named[] {
  const starts = [nameKey(typed), words(typed).join('')];
  const fitsFrom = (parts: string[], from: number) =>
    starts.some((start) => parts.slice(from).join('').startsWith(start));

  const leading: Named[] = [];
  const others: Named[] = [];
  for (const line of findBrand(brand)?.models ?? []) {
    const names = spellings(line).flatMap((name) => [nameWords(name), words(name)]);
    if (names.some((parts) => fitsFrom(parts, 0))) leading.push(line);
    else if (names.some((parts) => parts.some((_, at) => fitsFrom(parts, at)))) others.push(line);
  }
  return [...leading, ...others];
}
