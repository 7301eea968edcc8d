import { createDraft, hasChanges } from '@/domain/sell/draft';
import { getStepsBefore, WIZARD_STEPS, type WizardStep } from '@/domain/sell/steps';
import { generateId } from '@/utils/generateId';
import { useT } from '../language/useLanguage';
import { usePhotoImport } from '../photos/usePhotoImport';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import { goBack } from '../shell/navigation';
import { requestConfirmation } from '../shell/useConfirm';
import { useLeaveConfirmation } from '../shell/useLeaveConfirmation';
import { showError, showSuccess } from '../shell/useToast';
import { deleteDraftDirectory, type OpenedDraft } from './draftStorage';
import { useDraft } from './useDraft';
import { useSubmitDraft } from './useSubmitDraft';
import { useWizardSteps } from './useWizardSteps';

export type WizardState = ReturnType<typeof useWizard>;

export function useWizard(userId: string, opened: OpenedDraft, isEdit: boolean) {
  const t = useT();
  const editor = useDraft(opened);
  const photoImport = usePhotoImport(editor);
  const uploads = usePhotoUploads(userId, editor);
  const isImporting = photoImport.pendingCount > 0;
  const steps = useWizardSteps(editor, isImporting);
  const submission = useSubmitDraft(userId, editor, isEdit);
  const { draft } = editor;

  useLeaveConfirmation(editor.storageError !== null && !submission.busy, {
    title: t('sell.draft.notSavedTitle'),
    body: t('sell.draft.notSavedBody'),
    confirmLabel: t('sell.draft.closeAnyway'),
  });

  /** A new listing must complete the steps in order. An edit can open any step. */
  function goToStep(step: WizardStep): void {
    if (isEdit || steps.validateSteps(getStepsBefore(step))) steps.openStep(step);
  }

  function submitListing(): void {
    if (!steps.validateSteps(WIZARD_STEPS)) return;
    if (uploads.firstError) return steps.openStep('photos');
    uploads.retainUploads();
    void submission.run();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sell.draft.discardTitle'),
      body: t(isEdit ? 'sell.draft.discardEditBody' : 'sell.draft.discardBody'),
      confirmLabel: t('sell.draft.discardConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    steps.openStep('photos');
    submission.clearError();
    photoImport.clearReport();
    await editor.updateDraft(createDraft(isEdit ? draft.listingId : generateId(), draft.baseForm));
    await deleteDraftDirectory(editor.directory).catch(showError);
  }

  function closeWizard(): void {
    if (hasChanges(draft) && !editor.storageError) showSuccess(t('sell.draft.saved'));
    goBack();
  }

  return {
    isEdit,
    editor,
    photoImport,
    uploads,
    steps,
    submission,
    isProcessingPhotos: isImporting || uploads.isUploading,
    canDiscard: hasChanges(draft) && !isImporting && !submission.busy,
    goToStep,
    submitListing,
    discardDraft,
    closeWizard,
  };
}
