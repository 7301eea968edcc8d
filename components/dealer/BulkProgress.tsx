import { View } from 'react-native';
import { radius } from '@/constants/metrics';
import type { BulkRow } from '@/domain/dealer/bulkUpdate';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function BulkProgress({ rows }: { rows: BulkRow[] }) {
  const t = useT();
  const styles = useStyles();
  const completedCount = rows.filter(({ status }) => status === 'done').length;
  const failedCount = rows.filter(({ status }) => status === 'failed').length;
  const percent = Math.round((100 * (completedCount + failedCount)) / rows.length);
  const label = t('dealer.progress', { done: completedCount, total: rows.length });
  return (
    <Stack gap="sm">
      <Text variant="strong" aria-live="polite">
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {failedCount > 0 && (
        <Notice tone="warning" message={t('dealer.failedSummary', { count: failedCount })} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.skeleton },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.mint },
}));
