import {
  PERCENT_ROUNDING_ILS,
  PRICE_DIRECTIONS,
  PRICE_UNITS,
  type PriceAdjustmentForm,
} from '@/domain/dealer/priceAdjustment';
import type { AppError } from '@/domain/errors/AppError';
import { formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { PriceField } from '../ui/PriceField';
import { Row } from '../ui/Stack';

interface Props {
  form: PriceAdjustmentForm;
  error: AppError | null;
  onChange(form: PriceAdjustmentForm): void;
}

export function AdjustmentFields({ form, error, onChange }: Props) {
  const t = useT();
  const fieldProps = {
    label: t(`dealer.size.${form.unit}`),
    value: form.text,
    error: error ? t(error.code, error.values) : undefined,
    onChangeText: (text: string) => onChange({ ...form, text }),
  };
  return (
    <>
      <Row wrap justify="space-between">
        <Row role="radiogroup" aria-label={t('dealer.directionLabel')} gap="xs">
          {PRICE_DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              role="radio"
              label={t(`dealer.direction.${direction}`)}
              selected={form.direction === direction}
              onPress={() => onChange({ ...form, direction })}
            />
          ))}
        </Row>
        <Row role="radiogroup" aria-label={t('dealer.unitLabel')} gap="xs">
          {PRICE_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={t(`dealer.unit.${unit}`)}
              selected={form.unit === unit}
              onPress={() => onChange({ ...form, unit })}
            />
          ))}
        </Row>
      </Row>
      {form.unit === 'shekels' ? (
        <PriceField {...fieldProps} />
      ) : (
        <Field
          {...fieldProps}
          leftToRight
          inputMode="decimal"
          hint={t('dealer.rounding', { step: formatShekels(PERCENT_ROUNDING_ILS) })}
        />
      )}
    </>
  );
}
