import { useMemo, useRef } from 'react';
import { cleanParagraphs } from '@/domain/language/cleanText';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { formatNumber } from '@/domain/money/formatShekels';
import { citiesInOrder } from '@/domain/places/cities';
import { parsePrice, parseWatch } from '@/domain/sell/listingForm';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { useFieldProps } from '@/hooks/sell/useFieldProps';
import type { WizardState } from '@/hooks/sell/useWizard';
import { FairPrice } from '../pricing/FairPrice';
import { Field } from '../ui/Field';
import type { InputHandle } from '../ui/Input';
import { Panel } from '../ui/Panel';
import { PriceField } from '../ui/PriceField';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { ContactWarning } from './ContactWarning';
import { FieldAnchor } from './StepScrollView';

export function PriceStep({ wizard }: { wizard: WizardState }) {
  const t = useT();
  const language = useLanguage();
  const getFieldProps = useFieldProps(wizard);
  const descriptionRef = useRef<InputHandle>(null);
  const { form, listingId } = wizard.editor.draft;
  const watch = parseWatch(form);
  const { onChangeText: selectCity, ...city } = getFieldProps('city');
  const cityOptions = useMemo(
    () => citiesInOrder(language).map((option) => ({ value: option.id, label: option[language] })),
    [language],
  );

  return (
    <>
      <Panel>
        <FieldAnchor field="price">
          <PriceField
            {...getFieldProps('price')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => descriptionRef.current?.focus()}
          />
        </FieldAnchor>
      </Panel>
      {watch && <FairPrice watch={{ ...watch, id: listingId }} priceIls={parsePrice(form.price)} />}
      <Panel>
        <FieldAnchor field="city">
          <Select
            {...city}
            placeholder={t('sell.fields.cityPlaceholder')}
            options={cityOptions}
            onChange={selectCity}
          />
        </FieldAnchor>
        <FieldAnchor field="description">
          <Field
            {...getFieldProps('description')}
            ref={descriptionRef}
            multiline
            placeholder={t('sell.fields.descriptionPlaceholder')}
          />
          <Text variant="small" color="secondary" align="end">
            {t('common.characterCount', {
              length: formatNumber(cleanParagraphs(form.description).length),
              max: formatNumber(LISTING_LIMITS.descriptionLength),
            })}
          </Text>
          <ContactWarning form={form} field="description" />
        </FieldAnchor>
        <FieldAnchor field="stockNumber">
          <Field
            {...getFieldProps('stockNumber')}
            placeholder={t('sell.fields.optional')}
            hint={t('sell.fields.stockNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </FieldAnchor>
      </Panel>
    </>
  );
}
