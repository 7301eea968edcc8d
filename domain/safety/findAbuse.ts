import { englishAbuse } from './englishAbuse';
import { hebrewAbuse } from './hebrewAbuse';
import { plainText, withoutOverlaps } from './plainText';

/** The abusive words in a text, in English or Hebrew, as typed and each once. */
export function findAbuse(text: string): string[] {
  const { plain, asTyped } = plainText(text);
  const spans = withoutOverlaps([...englishAbuse(plain), ...hebrewAbuse(plain)]);
  return [...new Set(spans.map(asTyped))];
}
