import { oncePer } from '../catalogue/oncePer';
import type { Brand, Named } from './brands';
import { VARIANT_WORDS } from './descriptors';
import { findBrand, findLine } from './names';
import { NICKNAMES } from './nicknames';
import { nameWords } from './words';

const CASE_SIZE = /^[2-4]\d$/;
const SLUG_LENGTH = 300;

const variantWords = oncePer(({ name }: Brand) => {
  const nicknames = NICKNAMES.filter(({ brand }) => brand === name).map(({ names }) => names);
  return new Set([...VARIANT_WORDS, ...nicknames].flat().flatMap(nameWords));
});

/** A lone digit is the decimal of a size, as in "41.5". */
const describesVariant = (brand: Brand, word = '', before = ''): boolean =>
  variantWords(brand).has(word) || CASE_SIZE.test(/^\d$/.test(word) ? before : word);

function leadingLine(brand: Brand, parts: string[]): Named | undefined {
  for (let end = parts.length; end > 0; end--) {
    const line = findLine(brand, parts.slice(0, end).join(''));
    if (line) return line;
    if (!describesVariant(brand, parts[end - 1], parts[end - 2])) break;
  }
  return undefined;
}

/** The line that a model is a variant of. Sellers often repeat the brand in front of it. */
function knownLine(brandText: string, model: string): Named | undefined {
  const brand = findBrand(brandText);
  if (!brand) return undefined;
  const parts = nameWords(model);
  const start = [4, 3, 2, 1].find((end) => findBrand(parts.slice(0, end).join(' ')) === brand);
  return leadingLine(brand, parts) ?? (start ? leadingLine(brand, parts.slice(start)) : undefined);
}

/** ASCII only: any other letter is written as `_` and its code. */
function slug(text: string, separator: string): string {
  const escape = (letter: string) => `_${letter.charCodeAt(0).toString(36).padStart(3, '0')}`;
  const parts = nameWords(text);
  const plain = (parts.length > 0 ? parts : [text.trim()])
    .map((part) => part.replace(/[^a-z0-9]/g, escape))
    .join(separator);
  return plain.slice(0, SLUG_LENGTH) || '0';
}

/** The display name of the line that `modelKey` groups a model under. */
export const modelLine = (brand: string, model: string): string =>
  knownLine(brand, model)?.name ?? model.trim();

/** How each of the brand's model keys starts. */
export function brandKey(brand: string): string {
  const known = findBrand(brand);
  return known ? slug(known.name, '-') : slug(brand, '');
}

/** One key for every spelling, size and colour of a line, safe as a document id and in a URL. */
export function modelKey(brand: string, model: string): string {
  const line = knownLine(brand, model);
  return `${brandKey(brand)}--${line ? slug(line.name, '-') : slug(model, '')}`;
}
