import { StyleSheet } from 'react-native';
import { getNextStep, getPreviousStep } from '@/domain/sell/steps';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import type { WizardState } from '@/hooks/sell/useWizard';
import { ActionBar } from '../layout/ActionBar';
import { Button } from '../ui/Button';
import { ErrorNotice, OfflineNotice } from '../ui/Notice';
import { Row } from '../ui/Stack';

export function WizardFooter({ wizard }: { wizard: WizardState }) {
  const t = useT();
  const isOnline = useOnline();
  const { isEdit, submission, goToStep } = wizard;
  const previousStep = getPreviousStep(wizard.editor.draft.step);
  const nextStep = getNextStep(wizard.editor.draft.step);
  const hasSubmitButton = isEdit || !nextStep;
  // Three buttons do not fit on a phone, so Save replaces Back on the middle steps of an edit.
  const hasBackButton = previousStep && !(hasSubmitButton && nextStep);
  const isUploading = isOnline && wizard.isProcessingPhotos;
  const submitLabel = t(isEdit ? 'sell.saveChanges' : 'sell.publish');

  return (
    <ActionBar width="form">
      {hasSubmitButton && <OfflineNotice />}
      {hasSubmitButton && isOnline && <ErrorNotice error={submission.error} />}
      <Row>
        {hasBackButton && (
          <Button
            large
            variant="outlined"
            label={t('common.back')}
            onPress={() => goToStep(previousStep)}
          />
        )}
        {nextStep && (
          <Button
            large
            variant={isEdit ? 'outlined' : 'ink'}
            label={t('common.continue')}
            onPress={() => goToStep(nextStep)}
            style={!isEdit && styles.primary}
          />
        )}
        {hasSubmitButton && (
          <Button
            large
            variant="accent"
            label={isUploading ? t('sell.uploadingPhotos') : submitLabel}
            busy={submission.busy || isUploading}
            disabled={!isOnline}
            onPress={wizard.submitListing}
            style={styles.primary}
          />
        )}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
