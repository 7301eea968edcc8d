import { LISTING_LIMITS } from '../../listings/limits';
import { isHebrew, isNumber } from '../../watches/words';
import { SEARCH_LIMITS } from '../criteria';
import { FILLER } from './filler';
import { nameProbes, referenceProbes, type Probe } from './probes';
import { EXACT } from './quality';
import { readingsOf } from './readings';
import { vocabulary } from './vocabulary';

/** Words `from` up to `to`, which a watch matches if it answers any of the probes. */
interface Span {
  from: number;
  to: number;
  probes: Probe[];
}

/** A watch matches a reading if spans that it matches, laid end to end, cover every word. */
export interface Reading {
  wordCount: number;
  /** In order of `from`. */
  spans: Span[];
}

/** "Dark Side of the Moon". */
const MOST_NAME_WORDS = 5;

const isProse = (word = ''): boolean =>
  FILLER.has(word) || isHebrew(word) || (!isNumber(word) && word.length > 4);

function toReading(chunks: string[][]): Reading {
  const all = chunks.flat();
  const spaced = chunks.flatMap((parts) => parts.map((_, at) => at === 0));
  // A reference isn't cut in the middle, or the P of 5711/1P would pass as the start of "Patek".
  const breaksAt = (at: number) => (spaced[at] ?? true) || isProse(all[at - 1]) || isProse(all[at]);

  function probesFor(from: number, to: number, text: string): Probe[] {
    const { numbered, owners } = vocabulary();
    const [before = '', after] = [all[from - 1], all[to]];
    const alone = to - from === 1;
    const whole: Probe[] = [{ kind: 'term', text, quality: EXACT }];
    // The 2 of "Explorer 2" is all there, and doesn't start the reference 214270.
    if (alone && text.length === 1 && numbered.has(before + text)) return whole;

    // Nor is the 03 of "RM 35-03" the start of anything, or the "day" of "Day-Date".
    const continuesNumber = isNumber(before) && isNumber(text) && text.length < 4;
    const finished = alone && (continuesNumber || (!!after && owners.has(text + after)));
    const names = () => (finished ? whole : nameProbes(all.slice(from, to)));
    return [
      ...(to - from <= MOST_NAME_WORDS ? names() : []),
      ...(breaksAt(from) && breaksAt(to) && !continuesNumber ? referenceProbes(text) : []),
    ];
  }

  const spans: Span[] = [];
  for (let from = 0; from < all.length; from++) {
    let text = '';
    for (
      let to = from + 1;
      to <= all.length && text.length < LISTING_LIMITS.referenceLength;
      to++
    ) {
      text += all[to - 1];
      const filler = to === from + 1 && FILLER.has(text);
      spans.push({ from, to, probes: filler ? [{ kind: 'anything' }] : probesFor(from, to, text) });
    }
  }
  return { wordCount: all.length, spans };
}

/** A watch matches a query if it matches any reading. A query over the limit has none. */
export function parseQuery(query: string): Reading[] {
  const text = query.trim();
  return text.length > SEARCH_LIMITS.queryLength ? [] : readingsOf(text).map(toReading);
}
