import { afterLeads, withoutZeros } from '../../watches/referenceForms';
import { arabicNumeral, isHebrew, isNumber } from '../../watches/words';
import { completions, corrections, respellings } from './knownTerms';
import { CLOSE, EXACT, PREFIX } from './quality';
import { soundOf } from './sound';
import { oneSlipFrom } from './typos';
import { vocabulary } from './vocabulary';

/** One way for some words of a query to match a watch. "Free" terms are those not on our lists. */
export type Probe =
  | { kind: 'anything' }
  | { kind: 'term'; text: string; quality: number }
  | { kind: 'freePrefix' | 'freeTypo'; text: string }
  | { kind: 'freeSound'; text: string; hebrew: boolean }
  | ReferenceProbe;

export interface ReferenceProbe {
  kind: 'reference';
  text: string;
  /** What may follow `text` in the reference. */
  then: 'anything' | 'noDigit' | 'nothing';
  brand?: string;
  /** Without it, the whole reference is exact and a part is a prefix. */
  quality?: number;
}

const SHORTEST_NICKNAME = 3;
export const SHORTEST_SOUND = 3;

/** A known term, and the references that it is a nickname for. */
function termProbes(term: string, quality: number, typed: string): Probe[] {
  const probes: Probe[] = [{ kind: 'term', text: term, quality }];
  if (quality !== EXACT && typed.length < SHORTEST_NICKNAME) return probes;
  for (const { brand, references } of vocabulary().nicknames.get(term) ?? []) {
    for (const start of references) {
      const text = start.toLowerCase().replace('$', '');
      const then = start.endsWith('$') ? 'nothing' : 'anything';
      probes.push({ kind: 'reference', text, then, brand, quality });
    }
  }
  return probes;
}

/** Several words may be one name split up, but short ones are too easily taken for a slip. */
function guessesFor(parts: string[], text: string): string[] {
  if (parts.length === 1) return corrections(text);
  const [first = '', second = ''] = parts;
  if (parts.length > 2 || isHebrew(first) !== isHebrew(second) || second.length < 3) return [];
  if (!soundOf(second.slice(1)) || parts.every((part) => vocabulary().owners.has(part))) return [];
  const slips = first.length > 2 ? oneSlipFrom(text, completions(text.slice(0, 1))) : [];
  return [...respellings(text), ...slips];
}

/** Ways for neighbouring words, run together, to be part of a brand, a model or a nickname. */
export function nameProbes(parts: string[]): Probe[] {
  const text = parts.join('');
  const known = completions(text);
  const probes = known.flatMap((term) => termProbes(term, term === text ? EXACT : PREFIX, text));
  probes.push({ kind: 'freePrefix', text });

  const number = parts.length === 1 ? withoutZeros(arabicNumeral(text)) : text;
  if (number !== text) probes.push({ kind: 'term', text: number, quality: EXACT });
  if (number !== text || parts.length > 2 || parts.some(isNumber)) return probes;

  if (known.length === 0) {
    probes.push(...guessesFor(parts, text).flatMap((term) => termProbes(term, CLOSE, text)));
  }
  if (parts.length > 1) return probes;

  if (known.length === 0) probes.push({ kind: 'freeTypo', text });
  const sound = soundOf(text);
  if (sound.length >= SHORTEST_SOUND) {
    probes.push({ kind: 'freeSound', text: sound, hebrew: isHebrew(text) });
  }
  return probes;
}

/** Ways for text to start a reference, with or without a maker's lead and zeros. */
export function referenceProbes(text: string): Probe[] {
  return [{ brand: undefined, rest: text }, ...afterLeads(text)].flatMap(({ brand, rest }) => {
    const probe: Probe = { kind: 'reference', text: rest, then: 'anything', brand };
    const bare = withoutZeros(rest);
    // The zeros fix the number's length: PAM00111 is not the start of PAM01114.
    return bare === rest ? [probe] : [probe, { ...probe, text: bare, then: 'noDigit' }];
  });
}
