import { AppError } from '../errors/AppError';
import { leftToRight } from '../language/bidi';
import { DAY } from '../time/durations';
import { type DraftPhoto, FORM_FIELDS, type FormField, type ListingForm } from './listingForm';
import type { WizardStep } from './steps';

/** Must be shorter than the time for which the server keeps uploads that no listing references. */
export const UPLOAD_TTL_MS = 7 * DAY;

export interface ListingDraft {
  /** Generated with a new draft, which makes repeated submissions idempotent. */
  listingId: string;
  step: WizardStep;
  form: ListingForm;
  /** The form before the seller's changes. */
  baseForm: ListingForm;
  /** Identifies the draft that owns a pending picker result after Android kills the app. */
  isPickerOpen: boolean;
}

export const createDraft = (listingId: string, baseForm: ListingForm): ListingDraft => ({
  listingId,
  step: 'photos',
  form: baseForm,
  baseForm,
  isPickerOpen: false,
});

const serializePhotos = ({ photos }: ListingForm) => photos.map(({ id, url }) => url ?? id).join();

const isFieldEqual = (field: FormField, first: ListingForm, second: ListingForm): boolean =>
  field === 'photos'
    ? serializePhotos(first) === serializePhotos(second)
    : first[field] === second[field];

const getChangedFields = ({ form, baseForm }: ListingDraft): FormField[] =>
  FORM_FIELDS.filter((field) => !isFieldEqual(field, form, baseForm));

export const hasChanges = (draft: ListingDraft): boolean => getChangedFields(draft).length > 0;

const pickFields = (form: ListingForm, fields: FormField[]): Partial<ListingForm> =>
  Object.fromEntries(fields.map((field) => [field, form[field]]));

/** Returns an error if `draft` and `latestForm` changed the same field to different values. */
export function findConflict(draft: ListingDraft, latestForm: ListingForm): AppError | null {
  const fields = getChangedFields(draft).filter(
    (field) =>
      !isFieldEqual(field, latestForm, draft.baseForm) &&
      !isFieldEqual(field, latestForm, draft.form),
  );
  if (fields.length === 0) return null;
  return fields.includes('price')
    ? new AppError('sell.errors.priceConflict', { price: leftToRight(`₪${latestForm.price}`) })
    : new AppError('sell.errors.conflict');
}

/** Reapplies the seller's changes on top of `latestForm`. */
export const rebaseDraft = (draft: ListingDraft, latestForm: ListingForm): ListingDraft => ({
  ...draft,
  form: { ...latestForm, ...pickFields(draft.form, getChangedFields(draft)) },
  baseForm: latestForm,
});

/** Queues `photo` for upload again. */
export const resetUpload = (photo: DraftPhoto): DraftPhoto => ({
  ...photo,
  url: null,
  uploadedAt: null,
});

/** Resets the uploads that are older than `UPLOAD_TTL_MS`. */
export function expireUploads(draft: ListingDraft, now: Date): ListingDraft {
  const isExpired = ({ uploadedAt }: DraftPhoto) =>
    uploadedAt !== null && now.getTime() - uploadedAt.getTime() > UPLOAD_TTL_MS;
  const photos = draft.form.photos.map((photo) => (isExpired(photo) ? resetUpload(photo) : photo));
  return { ...draft, form: { ...draft.form, photos } };
}

export function movePhoto(photos: DraftPhoto[], fromIndex: number, toIndex: number): DraftPhoto[] {
  const reordered = [...photos];
  const moved = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...moved);
  return reordered;
}
