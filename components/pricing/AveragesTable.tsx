import { View } from 'react-native';
import { space } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  /** The accessibility label of the table. */
  title: string;
  labelHeader: string;
  rows: { label: string; salesCount: number; avgPriceIls: number | null }[];
}

export function AveragesTable({ title, labelHeader, rows }: Props) {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="table" aria-label={title}>
      <Row role="row" style={styles.header}>
        <Text role="columnheader" variant="tag" color="muted" style={styles.label}>
          {labelHeader}
        </Text>
        <Text role="columnheader" variant="tag" color="muted" align="center" style={styles.count}>
          {t('pricing.model.sales')}
        </Text>
        <Text role="columnheader" variant="tag" color="muted" align="end" style={styles.average}>
          {t('pricing.model.average')}
        </Text>
      </Row>
      {rows.map(({ label, salesCount, avgPriceIls }) => (
        <Row key={label} role="row" style={styles.row}>
          <Text role="rowheader" variant="label" direction="auto" style={styles.label}>
            {label}
          </Text>
          <Text role="cell" variant="small" color="secondary" align="center" style={styles.count}>
            {salesCount}
          </Text>
          {avgPriceIls === null ? (
            <Text role="cell" variant="caption" color="muted" align="end" style={styles.average}>
              {t('pricing.model.tooFew')}
            </Text>
          ) : (
            <Text role="cell" variant="price" align="end" style={styles.average}>
              {formatShekels(avgPriceIls)}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: space.sm },
  row: { paddingVertical: space.ms, borderTopWidth: 1, borderColor: colors.line },
  label: { flex: 5 },
  count: { flex: 2 },
  average: { flex: 4 },
}));
