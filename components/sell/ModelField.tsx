import { suggestModels } from '@/domain/watches/names';
import { useT } from '@/hooks/language/useLanguage';
import { useFieldProps } from '@/hooks/sell/useFieldProps';
import type { WizardState } from '@/hooks/sell/useWizard';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';
import { ContactWarning } from './ContactWarning';
import { FieldAnchor } from './StepScrollView';

const MAX_SUGGESTION_COUNT = 5;

export function ModelField({ wizard, onSubmit }: { wizard: WizardState; onSubmit(): void }) {
  const t = useT();
  const { form } = wizard.editor.draft;
  const model = useFieldProps(wizard)('model');
  const suggestions = suggestModels(form.brand, form.model)
    .filter(({ name }) => name !== form.model)
    .slice(0, MAX_SUGGESTION_COUNT);

  function selectModel(name: string) {
    model.onChangeText(name);
    onSubmit();
  }

  return (
    <FieldAnchor field="model">
      <Field
        {...model}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label={t('sell.fields.modelSuggestions')}>
          {suggestions.map(({ name }) => (
            <Chip key={name} label={name} onPress={() => selectModel(name)} />
          ))}
        </Row>
      )}
      <ContactWarning form={form} field="model" />
    </FieldAnchor>
  );
}
