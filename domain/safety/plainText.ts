export interface Span {
  start: number;
  end: number;
}

export interface PlainText {
  /** Lower case, with Western digits and no accents, niqqud or invisible characters. */
  plain: string;
  /** What was typed at that span of `plain`. */
  asTyped: (span: Span) => string;
}

const UNSEEN = /[\p{M}\p{Cf}\u115f\u1160\u2800]/gu;

/** Each string lists the characters that are read as its first. */
const LOOK_ALIKES = [
  ...['0٠۰⓿', '1١۱❶➀➊', '2٢۲❷➁➋', '3٣۳❸➂➌', '4٤۴❹➃➍'],
  ...['5٥۵❺➄➎', '6٦۶❻➅➏', '7٧۷❼➆➐', '8٨۸❽➇➑', '9٩۹❾➈➒'],
  // Cyrillic and Greek.
  ...['aаα', 'cс', 'eе', 'iіι', 'kкκ', 'mм', 'oоο', 'pрρ', 'sѕ', 'tт', 'xх', 'yу'],
  ...['-־‐‒–—―−', "'׳‘’ʼ`", '"״“”', '.。٫', ',٬،'],
];

const READ_AS = new Map(
  LOOK_ALIKES.flatMap((set) => [...set].map((character) => [character, set.charAt(0)] as const)),
);

function simplify(character: string): string {
  const bare = character.normalize('NFKD').toLowerCase().replace(UNSEEN, '');
  return READ_AS.get(bare) ?? bare;
}

/** Text as a reader sees it, so that a pattern need know only one way to write each character. */
export function plainText(text: string): PlainText {
  const parts: string[] = [];
  const origins: number[] = [];
  let offset = 0;
  for (const character of text) {
    const part = simplify(character);
    parts.push(part);
    for (let unit = 0; unit < part.length; unit++) origins.push(offset);
    offset += character.length;
  }
  return {
    plain: parts.join(''),
    asTyped({ start, end }) {
      let next = end;
      // One typed character may have become several, and the span may end among them.
      while (next < origins.length && origins[next] === origins[end - 1]) next++;
      return text.slice(origins[start], origins[next]);
    },
  };
}

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));

/** Enough to see a word's context, and bounded so that a scan stays linear. */
const CONTEXT_LENGTH = 64;

export const textBefore = (text: string, index: number): string =>
  text.slice(Math.max(0, index - CONTEXT_LENGTH), index);

export const getTextAfter = (text: string, index: number): string =>
  text.slice(index, index + CONTEXT_LENGTH);

/** In reading order. Of two spans that overlap, the one that starts first stays. */
export function withoutOverlaps<T extends Span>(spans: T[]): T[] {
  let reached = 0;
  return [...spans]
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter((span) => {
      if (span.start < reached) return false;
      reached = span.end;
      return true;
    });
}
