import { useRef } from 'react';
import { isolate } from '@/domain/language/bidi';
import { listingTitle } from '@/domain/listings/title';
import { CONDITIONS } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useFieldProps } from '@/hooks/sell/useFieldProps';
import type { WizardState } from '@/hooks/sell/useWizard';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FieldLayout } from '../ui/FieldLayout';
import type { InputHandle } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { Divider, Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/Stack';
import { Toggle } from '../ui/Toggle';
import { BrandField } from './BrandField';
import { ContactWarning } from './ContactWarning';
import { ModelField } from './ModelField';
import { FieldAnchor } from './StepScrollView';

export function WatchStep({
  wizard,
  isModelLocked,
}: {
  wizard: WizardState;
  isModelLocked: boolean;
}) {
  const t = useT();
  const getFieldProps = useFieldProps(wizard);
  const referenceRef = useRef<InputHandle>(null);
  const yearRef = useRef<InputHandle>(null);
  const { updateForm } = wizard.editor;
  const { form } = wizard.editor.draft;

  return (
    <>
      <Panel>
        {isModelLocked ? (
          <Notice
            icon="lock-closed-outline"
            title={isolate(listingTitle(form))}
            message={t('sell.fields.modelLocked')}
          />
        ) : (
          <>
            <BrandField wizard={wizard} />
            <ModelField wizard={wizard} onSubmit={() => referenceRef.current?.focus()} />
          </>
        )}
        <FieldAnchor field="reference">
          <Field
            {...getFieldProps('reference')}
            ref={referenceRef}
            placeholder={t('sell.fields.optional')}
            hint={t('sell.fields.referenceHint')}
            leftToRight
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => yearRef.current?.focus()}
          />
          <ContactWarning form={form} field="reference" />
        </FieldAnchor>
        <FieldAnchor field="year">
          <Field
            {...getFieldProps('year')}
            ref={yearRef}
            placeholder={t('sell.fields.optional')}
            leftToRight
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </FieldAnchor>
      </Panel>
      <Panel>
        <FieldAnchor field="condition">
          <FieldLayout
            label={t('sell.fields.condition')}
            error={getFieldProps('condition').error}
            hint={form.condition && t(`sell.conditionHints.${form.condition}`)}
          >
            <Row wrap gap="xs" role="radiogroup" aria-label={t('sell.fields.condition')}>
              {CONDITIONS.map((condition) => (
                <Chip
                  key={condition}
                  role="radio"
                  label={t(`common.condition.${condition}`)}
                  selected={form.condition === condition}
                  onPress={() => updateForm({ condition })}
                />
              ))}
            </Row>
          </FieldLayout>
        </FieldAnchor>
        <Divider />
        <Stack gap="none">
          <Toggle
            icon="cube-outline"
            label={t('sell.fields.box')}
            detail={t('sell.fields.boxDetail')}
            value={form.box}
            onChange={(box) => updateForm({ box })}
          />
          <Toggle
            icon="document-text-outline"
            label={t('sell.fields.papers')}
            detail={t('sell.fields.papersDetail')}
            value={form.papers}
            onChange={(papers) => updateForm({ papers })}
          />
        </Stack>
      </Panel>
    </>
  );
}
