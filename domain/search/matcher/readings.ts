import { isNumber, words } from '../../watches/words';
import { FILLER } from './filler';
import { completions, familiarity } from './knownTerms';
import { EXACT } from './quality';
import { vocabulary } from './vocabulary';

/** The same keys on the two layouts. */
const LATIN = 'qwwertyuiopasdfghjkl;zxcvbnm,.';
const HEBREW = "/'׳קראטוןםפשדגכעיחלךףזסבהנמצתץ";

const FINAL_LETTER_INSIDE = /[ךםןףץ][א-ת]/;

const retype = (chunk: string, from: string, to: string): string =>
  // A slash after a digit belongs to a reference.
  chunk.toLowerCase().replace(/\d\/|./g, (key) => to[from.indexOf(key)] ?? key);

const senseOf = (parts: string[]): number =>
  Math.min(EXACT, ...parts.map((part) => (FILLER.has(part) ? EXACT : familiarity(part))));

/** What the same keys give on the other layout, if that makes more sense. */
function onOtherLayout(chunk: string, typed: string[]): string[] | null {
  const sense = senseOf(typed);
  if (sense === EXACT) return null;

  if (/[א-ת]/.test(chunk)) {
    const latin = words(retype(chunk, HEBREW, LATIN));
    // References and makers that we don't know are in Latin letters too.
    const notHebrew = sense === 0 || FINAL_LETTER_INSIDE.test(chunk) || typed.some(isNumber);
    return notHebrew || senseOf(latin) > sense ? latin : null;
  }
  const hebrew = words(retype(chunk, LATIN, HEBREW));
  const longest = Math.max(...hebrew.map((part) => (isNumber(part) ? 0 : part.length)));
  return longest > 1 && senseOf(hebrew) > (longest > 2 ? sense : EXACT - 1) ? hebrew : null;
}

/** "rolexsub" as "rolex" and "sub". */
function pulledApart(word: string): string[] {
  if (isNumber(word) || completions(word).length > 0) return [word];
  for (let cut = word.length - 2; cut > 1; cut--) {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    if (vocabulary().owners.has(head) && completions(tail).length > 0) return [head, tail];
  }
  return [word];
}

/** The query as typed and, if that differs, as probably meant: the words between its spaces. */
export function readingsOf(query: string): string[][][] {
  const chunks = query.split(/\s+/);
  const typed = chunks.map(words);
  const meant = typed.map(
    (parts, at) => onOtherLayout(chunks[at] ?? '', parts.flatMap(pulledApart)) ?? parts,
  );
  const apart = meant.map((parts) => parts.flatMap(pulledApart));
  return apart.join(' ') === typed.join(' ') ? [typed] : [typed, apart];
}
