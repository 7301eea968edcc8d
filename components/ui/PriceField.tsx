import { Platform, StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { formatNumber, formatShekels } from '@/domain/money/formatShekels';
import { parseShekels } from '@/domain/money/parseShekels';
import { useT } from '@/hooks/language/useLanguage';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

/** Free-text amount field. Shows the parsed value as a hint for input such as "45k". */
export function PriceField({ value, hint, ...props }: FieldProps & { value: string }) {
  const t = useT();
  const parsed = parseShekels(value);
  const shouldShowParsedValue =
    parsed.ok && ![String(parsed.value), formatNumber(parsed.value)].includes(value.trim());
  return (
    <Field
      {...props}
      value={value}
      hint={
        shouldShowParsedValue ? t('common.readAs', { price: formatShekels(parsed.value) }) : hint
      }
      leftToRight
      autoCorrect={false}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      start={
        <Text aria-hidden variant="strong" color="secondary" style={styles.sign}>
          ₪
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ sign: { marginStart: space.md, marginEnd: -space.sm } });
