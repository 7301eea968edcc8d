import { AppError } from '../errors/AppError';
import { canonicalBrand, canonicalModel } from '../watches/names';
import type { ListingSubmission } from './api';
import { cleanFieldText, type TextField, validateTextLength, validateYear } from './fieldRules';

function parseText(field: TextField, text: string | null): string {
  const error = validateTextLength(field, text ?? '');
  if (error) throw error;
  return cleanFieldText(field, text ?? '');
}

/**
 * Cleans all text and canonicalizes brand and model. Throws an `AppError` for input that cannot be
 * stored. The safety check applies the remaining rules.
 */
export function normalizeSubmission(
  { id, content, stockNumber }: ListingSubmission,
  now: Date,
): ListingSubmission {
  const brand = canonicalBrand(parseText('brand', content.brand));
  const model = canonicalModel(brand, parseText('model', content.model));
  if (!brand || !model) throw new AppError('listings.errors.modelRequired');
  const yearError = validateYear(content.year, now);
  if (yearError) throw yearError;
  return {
    id,
    content: {
      ...content,
      brand,
      model,
      reference: parseText('reference', content.reference) || null,
      description: parseText('description', content.description),
    },
    stockNumber: parseText('stockNumber', stockNumber) || null,
  };
}
