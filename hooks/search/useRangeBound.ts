import { useState } from 'react';
import { formatNumber } from '@/domain/money/formatShekels';
import type { RangeGroup } from '@/domain/search/filterGroups';
import { parsePriceBound, parseYearBound } from '@/domain/search/parseBound';

const parseBound = (group: RangeGroup, text: string) =>
  group === 'price' ? parsePriceBound(text) : parseYearBound(text, new Date());

function formatBound(group: RangeGroup, value: number | null): string {
  if (value === null) return '';
  return group === 'price' ? formatNumber(value) : String(value);
}

/** Input state of one range bound. Typed text is kept for as long as it parses to `value`. */
export function useRangeBound(
  group: RangeGroup,
  value: number | null,
  onChange: (value: number | null) => void,
) {
  const [typedText, setTypedText] = useState('');
  const parsed = parseBound(group, typedText);
  const isTypedTextCurrent = parsed.value === value;

  function changeText(newText: string) {
    setTypedText(newText);
    const newValue = parseBound(group, newText).value;
    if (newValue !== value) onChange(newValue);
  }

  return {
    text: isTypedTextCurrent ? typedText : formatBound(group, value),
    error: isTypedTextCurrent ? parsed.error : undefined,
    changeText,
  };
}
