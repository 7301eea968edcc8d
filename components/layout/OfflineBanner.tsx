import { space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function OfflineBanner({ topInset }: { topInset: number }) {
  const t = useT();
  const styles = useStyles();
  return (
    <Row role="alert" justify="center" style={[styles.banner, { paddingTop: topInset + space.sm }]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.textBlock}>
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: space.sm, backgroundColor: colors.warningTint },
  textBlock: { flexShrink: 1 },
}));
