import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import {
  findFirstInvalidField,
  getPreviousStep,
  type InvalidField,
  type WizardStep,
} from '@/domain/sell/steps';
import { validateForm, validateTextLengths } from '@/domain/sell/validateForm';
import { HOUR } from '@/domain/time/durations';
import { useNow } from '../core/useNow';
import type { DraftEditor } from './useDraft';

/** Step navigation and field errors. Photos that are still being imported count as present. */
export function useWizardSteps({ draft, updateDraft }: DraftEditor, isImporting: boolean) {
  // Each failed validation sets a new object, so the view scrolls to the field again.
  const [invalidField, setInvalidField] = useState<InvalidField | null>(null);
  const formErrors = validateForm(draft.form, useNow(HOUR));
  const errors = isImporting ? { ...formErrors, photos: null } : formErrors;
  const isFocused = useIsFocused();

  function openStep(step: WizardStep): void {
    Keyboard.dismiss();
    setInvalidField(null);
    void updateDraft({ step });
  }

  /** Returns true if `steps` are valid. Otherwise opens the first invalid one and shows its errors. */
  function validateSteps(steps: readonly WizardStep[]): boolean {
    const firstInvalid = findFirstInvalidField(errors, steps);
    if (!firstInvalid) return true;
    openStep(firstInvalid.step);
    setInvalidField(firstInvalid);
    return false;
  }

  const handleBackPress = useEffectEvent(() => {
    const previousStep = getPreviousStep(draft.step);
    if (previousStep) openStep(previousStep);
    return previousStep !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  return {
    invalidField,
    /** Length errors appear while typing. The others appear after a failed validation. */
    visibleErrors: invalidField ? errors : validateTextLengths(draft.form),
    isStepValid: (step: WizardStep) => findFirstInvalidField(errors, [step]) === null,
    openStep,
    validateSteps,
  };
}
