import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { formatNumber } from '@/domain/money/formatShekels';
import { convertToEuros } from '@/domain/pricing/euroRate';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useEuroRate } from '@/hooks/pricing/useEuroRate';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Render inside a wrapping row: the converted price takes a line of its own. */
export function EuroPrice({ priceIls }: { priceIls: number }) {
  const t = useT();
  const format = useFormat();
  const rate = useEuroRate();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!rate) return null;
  return (
    <>
      <Button
        variant="text"
        label={t(isExpanded ? 'pricing.euro.hide' : 'pricing.euro.show')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <Row wrap style={styles.conversion}>
          <Text variant="price" direction="ltr">
            ≈ €{formatNumber(convertToEuros(priceIls, rate))}
          </Text>
          <Text variant="small" color="secondary">
            {t('pricing.euro.rate', {
              rate: `₪${rate.ilsPerEuro}`,
              date: format.date(rate.updatedAt),
            })}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the row's height unchanged when the rate loads and the button appears.
  toggle: { marginVertical: (typography.bigPrice.lineHeight - TOUCH_TARGET) / 2 },
  conversion: { width: '100%' },
});
