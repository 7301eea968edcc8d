import type { FormField } from './listingForm';
import type { FormErrors } from './validateForm';

export const WIZARD_STEPS = ['photos', 'watch', 'price', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

/** In display order. */
const STEP_FIELDS: Record<WizardStep, FormField[]> = {
  photos: ['photos'],
  watch: ['brand', 'model', 'reference', 'year', 'condition', 'box', 'papers'],
  price: ['price', 'city', 'description', 'stockNumber'],
  review: [],
};

export interface InvalidField {
  step: WizardStep;
  field: FormField;
}

export const getStepsBefore = (step: WizardStep): WizardStep[] =>
  WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step));

export const getPreviousStep = (step: WizardStep) => WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1];

export const getNextStep = (step: WizardStep) => WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + 1];

export function findFirstInvalidField(
  errors: FormErrors,
  steps: readonly WizardStep[],
): InvalidField | null {
  for (const step of steps) {
    const field = STEP_FIELDS[step].find((name) => errors[name]);
    if (field) return { step, field };
  }
  return null;
}
