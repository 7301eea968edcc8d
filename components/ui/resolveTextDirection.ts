import { Children, type ReactNode } from 'react';
import { detectDirection, type TextDirection } from '@/domain/language/detectDirection';

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' } as const;

function detectContentDirection(children: ReactNode, screenDirection: TextDirection) {
  const strings = Children.toArray(children).filter((child) => typeof child === 'string');
  return detectDirection(strings.join('')) ?? screenDirection;
}

/** Native text without `textAlign` follows the layout direction instead of its content. */
export const getNaturalAlignment = (children: ReactNode, screenDirection: TextDirection) =>
  detectContentDirection(children, screenDirection) === screenDirection ? 'start' : 'end';

/**
 * Android ignores `writingDirection` and uses the first letter. Returns the mark that imposes
 * `writingDirection` when it precedes `children`, or null if none is needed.
 */
export function getDirectionMark(
  children: ReactNode,
  screenDirection: TextDirection,
  writingDirection: TextDirection,
) {
  const isImplied = detectContentDirection(children, screenDirection) === writingDirection;
  return isImplied ? null : DIRECTION_MARKS[writingDirection];
}
