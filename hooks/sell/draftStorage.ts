import type { SignedInUser } from '@/domain/account/types';
import type { AppError } from '@/domain/errors/AppError';
import type { EditableListing } from '@/domain/listings/review';
import {
  createDraft,
  expireUploads,
  findConflict,
  hasChanges,
  type ListingDraft,
  rebaseDraft,
} from '@/domain/sell/draft';
import { buildForm, EMPTY_FORM } from '@/domain/sell/listingForm';
import { getDraftDirectory, getDraftEntry, getLastCityEntry } from '@/domain/sell/storageEntries';
import { generateId } from '@/utils/generateId';
import { getServices, loadLazyServices } from '../core/services';

export interface OpenedDraft {
  directory: string;
  draft: ListingDraft;
  /** Set if the listing changed elsewhere in a field that the stored draft also changed. */
  conflict: AppError | null;
}

export async function readDraft(directory: string): Promise<ListingDraft | null> {
  const draft = await getServices().storage.read(getDraftEntry(directory));
  return draft && expireUploads(draft, new Date());
}

export function writeDraft(directory: string, draft: ListingDraft): Promise<void> {
  const { storage } = getServices();
  const entry = getDraftEntry(directory);
  return hasChanges(draft) || draft.isPickerOpen
    ? storage.write(entry, draft)
    : storage.remove(entry);
}

/** Deletes the stored values and the photo files under `directory`. */
export async function deleteDraftDirectory(directory: string): Promise<void> {
  await getServices().storage.removeAll(directory);
  await (await loadLazyServices()).photos.local.deleteDirectory(directory);
}

export async function openNewDraft(user: SignedInUser): Promise<OpenedDraft> {
  const directory = getDraftDirectory(user.id, null);
  const city = user.city ?? (await getServices().storage.read(getLastCityEntry(user.id))) ?? '';
  const draft = (await readDraft(directory)) ?? createDraft(generateId(), { ...EMPTY_FORM, city });
  return { directory, draft, conflict: null };
}

export async function openEditDraft({
  listing,
  content,
  stockNumber,
}: EditableListing): Promise<OpenedDraft> {
  const directory = getDraftDirectory(listing.sellerId, listing.id);
  const latestForm = buildForm(content, stockNumber);
  const draft = (await readDraft(directory)) ?? createDraft(listing.id, latestForm);
  return {
    directory,
    draft: rebaseDraft(draft, latestForm),
    conflict: findConflict(draft, latestForm),
  };
}
