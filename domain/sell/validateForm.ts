import { AppError } from '../errors/AppError';
import { leftToRight } from '../language/bidi';
import { cleanLine } from '../language/cleanText';
import { validateTextLength, validateYear } from '../listings/fieldRules';
import { LISTING_LIMITS } from '../listings/limits';
import { formatShekels } from '../money/formatShekels';
import { parseShekels } from '../money/parseShekels';
import { isCity } from '../places/cities';
import { type FormField, type ListingForm, parseYear } from './listingForm';

export type FormErrors = Partial<Record<FormField, AppError | null>>;

function validatePhotoCount(photoCount: number): AppError | null {
  const { minPhotos, maxPhotos } = LISTING_LIMITS;
  if (photoCount < minPhotos) return new AppError('sell.errors.noPhotos');
  if (photoCount > maxPhotos) return new AppError('sell.errors.tooManyPhotos', { max: maxPhotos });
  return null;
}

function validateRequiredText(field: 'brand' | 'model', text: string): AppError | null {
  if (cleanLine(text) === '') return new AppError(`sell.errors.${field}Required`);
  return validateTextLength(field, text);
}

function validatePrice(text: string): AppError | null {
  const price = parseShekels(text);
  if (!price.ok) return new AppError(`common.errors.price.${price.reason}`);
  const { minPriceIls, maxPriceIls } = LISTING_LIMITS;
  if (price.value >= minPriceIls && price.value <= maxPriceIls) return null;
  return new AppError('sell.errors.priceRange', {
    min: leftToRight(formatShekels(minPriceIls)),
    max: leftToRight(formatShekels(maxPriceIls)),
  });
}

export const validateTextLengths = (form: ListingForm): FormErrors => ({
  brand: validateTextLength('brand', form.brand),
  model: validateTextLength('model', form.model),
  reference: validateTextLength('reference', form.reference),
  description: validateTextLength('description', form.description),
  stockNumber: validateTextLength('stockNumber', form.stockNumber),
});

/** Contact details are not an error here, because the server's safety check decides on them. */
export const validateForm = (form: ListingForm, now: Date): FormErrors => ({
  ...validateTextLengths(form),
  photos: validatePhotoCount(form.photos.length),
  brand: validateRequiredText('brand', form.brand),
  model: validateRequiredText('model', form.model),
  year: validateYear(parseYear(form.year), now),
  condition: form.condition ? null : new AppError('sell.errors.conditionRequired'),
  price: validatePrice(form.price),
  city: isCity(form.city) ? null : new AppError('sell.errors.cityRequired'),
});
