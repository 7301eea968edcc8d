import { AppError } from '../errors/AppError';
import { leftToRight } from '../language/bidi';
import { cleanParagraphs } from '../language/cleanText';
import { formatNumber, formatShekels } from '../money/formatShekels';
import { parseShekels } from '../money/parseShekels';
import { OFFER_LIMITS } from './limits';

export interface OfferTerms {
  amountIls: number;
  note: string | null;
}

export function findAmountError(amountIls: number, askingPriceIls: number): AppError | null {
  if (amountIls <= 0) return new AppError('common.errors.price.negative');
  if (amountIls <= askingPriceIls) return null;
  return new AppError('offers.errors.overPrice', {
    price: leftToRight(formatShekels(askingPriceIls)),
  });
}

export const cleanNote = (note: string | null): string | null =>
  cleanParagraphs(note ?? '') || null;

function findNoteError(note: string | null): AppError | null {
  if (!note || note.length <= OFFER_LIMITS.noteLength) return null;
  return new AppError('offers.errors.noteTooLong', {
    max: OFFER_LIMITS.noteLength,
    length: formatNumber(note.length),
  });
}

/** Validates the offer form. `amountIls` is null whenever `amountError` is set. */
export function parseOfferForm(amountText: string, noteText: string, askingPriceIls: number) {
  const parsed = parseShekels(amountText);
  const amountError = parsed.ok
    ? findAmountError(parsed.value, askingPriceIls)
    : new AppError(`common.errors.price.${parsed.reason}`);
  const amountIls = parsed.ok && !amountError ? parsed.value : null;
  const note = cleanNote(noteText);
  return { amountIls, amountError, note, noteError: findNoteError(note) };
}

/** Percentage by which `amountIls` is below `askingPriceIls`, rounded to one decimal. */
export const getDiscountPercent = (amountIls: number, askingPriceIls: number): number =>
  Math.round(((askingPriceIls - amountIls) / askingPriceIls) * 1000) / 10;
