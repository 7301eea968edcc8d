import { useMemo, useState } from 'react';
import { BRANDS } from '@/domain/watches/brands';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { useFieldProps } from '@/hooks/sell/useFieldProps';
import type { WizardState } from '@/hooks/sell/useWizard';
import { Field } from '../ui/Field';
import { Select } from '../ui/Select';
import { ContactWarning } from './ContactWarning';
import { FieldAnchor } from './StepScrollView';

const OTHER_BRAND = 'other';
/** This many of the most traded brands precede the alphabetical list. */
const PINNED_BRAND_COUNT = 4;

const isListedBrand = (brand: string) => BRANDS.some(({ name }) => name === brand);

export function BrandField({ wizard }: { wizard: WizardState }) {
  const t = useT();
  const language = useLanguage();
  const brand = useFieldProps(wizard)('brand');
  const [isOtherSelected, setIsOtherSelected] = useState(
    brand.value !== '' && !isListedBrand(brand.value),
  );

  const options = useMemo(() => {
    const brands = BRANDS.map(({ name, he }) => ({
      value: name,
      label: language === 'he' ? he : name,
    }));
    const collator = new Intl.Collator(language);
    return [
      ...brands.slice(0, PINNED_BRAND_COUNT),
      ...brands.slice(PINNED_BRAND_COUNT).sort((a, b) => collator.compare(a.label, b.label)),
      { value: OTHER_BRAND, label: t('sell.fields.otherBrand') },
    ];
  }, [language, t]);

  function selectBrand(value: string) {
    setIsOtherSelected(value === OTHER_BRAND);
    brand.onChangeText(value === OTHER_BRAND ? '' : value);
  }

  return (
    <FieldAnchor field="brand">
      <Select
        label={brand.label}
        placeholder={t('sell.fields.brandPlaceholder')}
        options={options}
        value={isOtherSelected ? OTHER_BRAND : brand.value}
        error={isOtherSelected ? null : brand.error}
        onChange={selectBrand}
      />
      {isOtherSelected && (
        <>
          <Field
            {...brand}
            label={t('sell.fields.brandName')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <ContactWarning form={wizard.editor.draft.form} field="brand" />
        </>
      )}
    </FieldAnchor>
  );
}
