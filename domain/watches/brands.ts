import type { Language } from '../language/languages';
import { MAKERS } from './makers';

export interface Named {
  /** In English, as listings store it. */
  name: string;
  he: string;
  /** Other spellings and abbreviations, in either language. */
  aliases: string[];
}

export interface Brand extends Named {
  models: Named[];
}

function parseRow(row: string): Named {
  const [name = '', he = name, aliases] = row.split('|');
  return { name, he, aliases: aliases?.split(',') ?? [] };
}

/** The most traded makers come first, and so do each maker's most traded lines. */
export const BRANDS: readonly Brand[] = MAKERS.split('\n\n').map((paragraph) => {
  const [maker = '', ...lines] = paragraph.split('\n');
  return { ...parseRow(maker), models: lines.map(parseRow) };
});

export const spellings = ({ name, he, aliases }: Named): string[] => [name, he, ...aliases];

/** A brand that isn't on our list reads as its seller typed it. */
export const brandName = (brand: string, language: Language): string =>
  (language === 'he' && BRANDS.find(({ name }) => name === brand)?.he) || brand;
