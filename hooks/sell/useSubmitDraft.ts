import { useNavigation } from '@react-navigation/native';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { findConflict, rebaseDraft, resetUpload } from '@/domain/sell/draft';
import { buildForm, buildSubmission } from '@/domain/sell/listingForm';
import { getLastCityEntry } from '@/domain/sell/storageEntries';
import { generateId } from '@/utils/generateId';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { getServices, type LazyServices } from '../core/services';
import { useAction } from '../core/useAction';
import { translate } from '../language/useLanguage';
import { goBack, replaceScreen } from '../shell/navigation';
import { showSuccess } from '../shell/useToast';
import type { DraftEditor } from './useDraft';

export function useSubmitDraft(userId: string, editor: DraftEditor, isEdit: boolean) {
  const navigation = useNavigation();
  const { getDraft, updateDraft, deleteDraft } = editor;

  function submitDraft({ listings }: LazyServices) {
    const { listingId, form } = getDraft();
    return listings.submitListing(buildSubmission(listingId, form));
  }

  async function publishListing(services: LazyServices) {
    try {
      await submitDraft(services);
    } catch (error) {
      // An earlier attempt created the listing without a response, and the seller deleted it.
      if (!hasErrorCode(error, 'listings.errors.deleted')) throw error;
      await updateDraft({ listingId: generateId() });
      editor.updatePhotos((photos) => photos.map(resetUpload));
      throw new AppError('sell.errors.publishAgain', {}, { cause: error });
    }
    await getServices().storage.writeCache(getLastCityEntry(userId), getDraft().form.city);
    await deleteDraft();
    if (navigation.isFocused()) replaceScreen('MyListings', { tab: 'pending' });
    else showSuccess(translate('sell.submitted'));
    requestPushPermission();
  }

  async function saveChanges(services: LazyServices) {
    // Rereading keeps changes made elsewhere, such as a bulk reprice, in the untouched fields.
    const latest = await services.listings.readEditableListing(getDraft().listingId);
    if (!latest) throw new AppError('common.errors.notFound');
    const latestForm = buildForm(latest.content, latest.stockNumber);
    const conflict = findConflict(getDraft(), latestForm);
    await updateDraft(rebaseDraft(getDraft(), latestForm));
    if (conflict) throw conflict;

    await submitDraft(services);
    await deleteDraft();
    if (navigation.isFocused()) goBack();
    showSuccess(translate('sell.changesSaved'));
  }

  return useAction(isEdit ? saveChanges : publishListing);
}
