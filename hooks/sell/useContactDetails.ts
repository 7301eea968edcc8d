import { useMemo } from 'react';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { type ContactDetail, findContactDetails } from '@/domain/safety/findContactDetails';
import { useDebouncedValue } from '../core/useDebouncedValue';

const DEBOUNCE_MS = 400;
/** Leaves room for whitespace that cleaning removes. Longer text already has a length error. */
const MAX_SCAN_LENGTH = 2 * LISTING_LIMITS.descriptionLength;

/** Scans `text` only when typing pauses, because the scan is slow on long input. */
export function useContactDetails(text: string, brand: string): ContactDetail[] {
  const debouncedText = useDebouncedValue(text.slice(0, MAX_SCAN_LENGTH), DEBOUNCE_MS);
  return useMemo(() => findContactDetails(debouncedText, { brand }), [debouncedText, brand]);
}
