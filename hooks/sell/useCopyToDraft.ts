import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { EditableListing } from '@/domain/listings/review';
import { createDraft, hasChanges } from '@/domain/sell/draft';
import { buildCopiedForm, EMPTY_FORM } from '@/domain/sell/listingForm';
import { getDraftDirectory } from '@/domain/sell/storageEntries';
import type { Routes } from '@/types/navigation';
import { generateId } from '@/utils/generateId';
import { translate } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError, showSuccess } from '../shell/useToast';
import { deleteDraftDirectory, readDraft, writeDraft } from './draftStorage';

const confirmReplacement = () =>
  requestConfirmation({
    title: translate('sell.draft.replaceTitle'),
    body: translate('sell.draft.replaceBody'),
    confirmLabel: translate('sell.draft.replaceConfirm'),
    cancelLabel: translate('sell.draft.replaceCancel'),
    destructive: true,
  });

async function copyToDraft({ listing, content }: EditableListing): Promise<void> {
  const directory = getDraftDirectory(listing.sellerId, null);
  const existingDraft = await readDraft(directory);
  if (existingDraft && hasChanges(existingDraft) && !(await confirmReplacement())) return;

  const emptyDraft = createDraft(generateId(), { ...EMPTY_FORM, city: content.city });
  await deleteDraftDirectory(directory);
  await writeDraft(directory, { ...emptyDraft, form: buildCopiedForm(content) });
  showSuccess(translate('sell.draft.copied'));
}

/** Copies `source` into the new-listing draft, then clears `copyOf` so a reload cannot repeat it. */
export function useCopyToDraft(source: EditableListing): void {
  const navigation = useNavigation<NavigationProp<Routes, 'Sell'>>();
  const startCopy = useEffectEvent(async () => {
    await copyToDraft(source).catch(showError);
    navigation.setParams({ copyOf: undefined });
  });
  useEffect(() => void startCopy(), []);
}
