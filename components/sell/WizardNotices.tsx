import { hasChanges } from '@/domain/sell/draft';
import { useT } from '@/hooks/language/useLanguage';
import type { OpenedDraft } from '@/hooks/sell/draftStorage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

/** Draft and upload status that applies to every step. */
export function WizardNotices({
  wizard: { editor, uploads },
  opened,
}: {
  wizard: WizardState;
  opened: OpenedDraft;
}) {
  const t = useT();
  const { draft, storageError } = editor;
  const { conflict } = opened;
  const uploadError = uploads.firstError;
  const isRestored = draft === opened.draft && hasChanges(draft);
  return (
    <>
      {isRestored && <Notice icon="time-outline" message={t('sell.draft.restored')} />}
      {conflict && hasChanges(draft) && (
        <Notice tone="warning" message={t(conflict.code, conflict.values)} />
      )}
      {storageError && (
        <Notice tone="error" title={t('sell.draft.notSavedTitle')} message={t(storageError.code)} />
      )}
      {uploadError && (
        <Notice tone="error" message={t(uploadError.code)}>
          <Row>
            <Button
              variant="outlined"
              icon="refresh"
              label={t('sell.photos.retryAll')}
              onPress={uploads.retryAllUploads}
            />
          </Row>
        </Notice>
      )}
    </>
  );
}
