import type { ListingSubmission } from '../listings/api';
import type { Condition, ListingContent } from '../listings/types';
import { formatNumber } from '../money/formatShekels';
import { parseShekels } from '../money/parseShekels';
import { cleanLine, cleanParagraphs } from '../language/cleanText';
import { canonicalBrand, canonicalModel } from '../watches/names';

export interface DraftPhoto {
  id: string;
  /** Null until the upload completes. */
  url: string | null;
  /** False for a photo that came with the edited listing and has no file in the draft. */
  isLocal: boolean;
  uploadedAt: Date | null;
}

/** The wizard's fields, with text exactly as typed. */
export interface ListingForm {
  photos: DraftPhoto[];
  brand: string;
  model: string;
  reference: string;
  year: string;
  condition: Condition | '';
  box: boolean;
  papers: boolean;
  price: string;
  city: string;
  description: string;
  stockNumber: string;
}

export type FormField = keyof ListingForm;

export const EMPTY_FORM: ListingForm = {
  photos: [],
  brand: '',
  model: '',
  reference: '',
  year: '',
  condition: '',
  box: false,
  papers: false,
  price: '',
  city: '',
  description: '',
  stockNumber: '',
};

export const FORM_FIELDS = Object.keys(EMPTY_FORM) as FormField[];

export const buildForm = (content: ListingContent, stockNumber: string | null): ListingForm => ({
  photos: content.photoUrls.map((url) => ({ id: url, url, isLocal: false, uploadedAt: null })),
  brand: content.brand,
  model: content.model,
  reference: content.reference ?? '',
  year: String(content.year ?? ''),
  condition: content.condition,
  box: content.box,
  papers: content.papers,
  price: formatNumber(content.priceIls),
  city: content.city,
  description: content.description,
  stockNumber: stockNumber ?? '',
});

/** Omits the photos and the stock number, which belong to one physical watch. */
export const buildCopiedForm = (content: ListingContent): ListingForm =>
  buildForm({ ...content, photoUrls: [] }, null);

/** Returns null for blank `text`, and NaN unless it is four digits. */
export function parseYear(text: string): number | null {
  const year = cleanLine(text);
  if (year === '') return null;
  return /^\d{4}$/.test(year) ? Number(year) : NaN;
}

export function parsePrice(text: string): number | null {
  const price = parseShekels(text);
  return price.ok ? price.value : null;
}

/** Parses the fields of the Watch step. Returns null until a condition is selected. */
export function parseWatch(form: ListingForm) {
  const { condition, box, papers } = form;
  if (!condition) return null;
  const brand = canonicalBrand(cleanLine(form.brand));
  return {
    brand,
    model: canonicalModel(brand, cleanLine(form.model)),
    reference: cleanLine(form.reference) || null,
    year: parseYear(form.year) || null,
    condition,
    box,
    papers,
  };
}

/** `form` must have passed `validateForm`, and all its photos must be uploaded. */
export function buildSubmission(id: string, form: ListingForm): ListingSubmission {
  const watch = parseWatch(form);
  const priceIls = parsePrice(form.price);
  const photoUrls = form.photos.flatMap((photo) => photo.url ?? []);
  if (!watch || priceIls === null || photoUrls.length < form.photos.length)
    throw new Error(`The form of listing ${id} lacks a condition, a price or a photo URL.`);
  const description = cleanParagraphs(form.description);
  return {
    id,
    content: { ...watch, priceIls, city: form.city, description, photoUrls },
    stockNumber: cleanLine(form.stockNumber) || null,
  };
}
