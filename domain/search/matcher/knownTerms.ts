import { isHebrew, isNumber } from '../../watches/words';
import { startingWith } from './lexicon';
import { CLOSE, EXACT, PREFIX } from './quality';
import { soundOf } from './sound';
import { oneSlipFrom, startedWithSlip, twoSlipsFrom } from './typos';
import { vocabulary } from './vocabulary';

/** "The", "and", "in", "to" and the like, which Hebrew attaches to the next word. */
const ATTACHED = [/^[הובלמשכ](?=.{3})/, /^[ומש][הבל](?=.{3})/];

export const completions = (text: string): string[] =>
  startingWith(vocabulary().lexicon, text).terms;

/** The known terms that Hebrew text is another spelling of. */
export function respellings(text: string): string[] {
  const sound = isHebrew(text) && text.length > 2 ? soundOf(text) : '';
  return (sound.length > 1 && vocabulary().bySound.get(sound)) || [];
}

/**
 * The known terms that an unknown word was meant to be. Only the likeliest kind of mistake counts,
 * so that a slip in "seamaster" doesn't also find a Speedmaster.
 */
export function corrections(word: string): string[] {
  const { owners, byOpening, bySound, sounds } = vocabulary();
  const stems = ATTACHED.map((letters) => word.replace(letters, '')).filter((s) => s !== word);
  const [first = '', second = ''] = word;
  const sound = soundOf(word);

  const guesses = [
    () => stems.filter((stem) => owners.has(stem)),
    () => [
      ...respellings(word),
      ...[first, second].flatMap((letter) => oneSlipFrom(word, byOpening.get(letter) ?? [])),
    ],
    () => stems.flatMap((stem) => [...completions(stem), ...respellings(stem)]),
    () => [twoSlipsFrom, startedWithSlip].flatMap((near) => near(word, completions(first))),
    () => (sound.length > 3 && bySound.get(sound)) || [],
    () => (isHebrew(word) && sound.length > 2 ? startingWith(sounds, sound).values.flat() : []),
  ];
  for (const guess of guesses) {
    const terms = guess();
    if (terms.length > 0) return terms;
  }
  return [];
}

/** The best quality with which a word finds anything on our lists. */
export function familiarity(word: string): number {
  if (isNumber(word) || vocabulary().owners.has(word)) return EXACT;
  if (completions(word).length > 0) return PREFIX;
  return corrections(word).length > 0 ? CLOSE : 0;
}
