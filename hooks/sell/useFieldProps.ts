import type { FormField } from '@/domain/sell/listingForm';
import { useT } from '../language/useLanguage';
import type { WizardState } from './useWizard';

type TextField = Exclude<FormField, 'photos' | 'box' | 'papers'>;

/** Returns a function that builds the label, value, error and change handler of a field. */
export function useFieldProps({ editor, steps }: WizardState) {
  const t = useT();
  return (field: TextField) => {
    const error = steps.visibleErrors[field];
    return {
      label: t(`sell.fields.${field}`),
      value: editor.draft.form[field],
      error: error && t(error.code, error.values),
      onChangeText: (text: string) => editor.updateForm({ [field]: text }),
    };
  };
}
