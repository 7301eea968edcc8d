import { CONDITIONS } from '../listings/types';
import { isCity } from '../places/cities';
import type { StorageEntry } from '../storage/StorageEntry';
import type { ListingDraft } from './draft';
import { EMPTY_FORM, FORM_FIELDS, type ListingForm } from './listingForm';
import { WIZARD_STEPS } from './steps';

/** Outside the session prefix, so drafts survive sign-out. */
export const getDraftsPrefix = (userId: string): string => `drafts/${userId}/`;

/** Prefix of one draft's storage key and photo files. `editedId` is null for a new listing. */
export const getDraftDirectory = (userId: string, editedId: string | null): string =>
  getDraftsPrefix(userId) + (editedId ? `edit/${editedId}/` : 'new/');

export const getDraftPhotoPath = (directory: string, photoId: string): string =>
  `${directory}${photoId}.jpg`;

const isWellFormed = (form: ListingForm): boolean =>
  FORM_FIELDS.every((field) => typeof form[field] === typeof EMPTY_FORM[field]) &&
  ['', ...CONDITIONS].includes(form.condition) &&
  form.photos.every((photo) => typeof photo.id === 'string');

export const getDraftEntry = (directory: string): StorageEntry<ListingDraft> => ({
  key: `${directory}draft`,
  version: 1,
  parse(stored) {
    const draft = stored as ListingDraft;
    const isValid =
      typeof draft.listingId === 'string' &&
      WIZARD_STEPS.includes(draft.step) &&
      isWellFormed(draft.form) &&
      isWellFormed(draft.baseForm);
    return isValid ? draft : null;
  },
});

/** The city of the last listing that `userId` submitted on this device. */
export const getLastCityEntry = (userId: string): StorageEntry<string> => ({
  key: `${getDraftsPrefix(userId)}lastCity`,
  version: 1,
  parse: (stored) => (typeof stored === 'string' && isCity(stored) ? stored : null),
});
