import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { ALERTS_PATH } from '@/domain/alerts/describeAlert';
import type { AlertItem } from '@/hooks/alerts/useAlertList';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { openPath } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Photo } from '../ui/Photo';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

function AlertImage({ thumbUrl, icon }: Pick<AlertItem, 'thumbUrl' | 'icon'>) {
  const styles = useStyles();
  if (!thumbUrl) {
    return (
      <View style={[styles.image, styles.iconTile]}>
        <Icon name={icon} size={24} color="accentText" />
      </View>
    );
  }
  return (
    <View>
      <Photo url={thumbUrl} alt="" style={styles.image} />
      <View style={styles.iconBadge}>
        <Icon name={icon} size={12} color="onSolid" />
      </View>
    </View>
  );
}

export function AlertRow({ alert }: { alert: AlertItem }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const content = (
    <Panel testID="alert-row" padding="ms" gap="ms" align="flex-start" style={styles.row}>
      <AlertImage thumbUrl={alert.thumbUrl} icon={alert.icon} />
      <Stack gap="xs" fill>
        <Row align="flex-start">
          <Stack fill>
            <Text variant="strong">{alert.title}</Text>
          </Stack>
          {alert.isNew && <Pill tone="accent" label={t('alerts.unread')} />}
        </Row>
        <Text variant="small" color="secondary">
          {alert.body}
        </Text>
        <Text variant="caption" color="muted">
          {format.dateAndTime(alert.createdAt)}
        </Text>
      </Stack>
    </Panel>
  );
  if (alert.path === ALERTS_PATH) return content;
  return (
    <Tappable role="link" label={null} onPress={() => openPath(alert.path)}>
      {content}
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  image: { width: 60, height: 60, borderRadius: radius.tile },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
  iconBadge: {
    position: 'absolute',
    bottom: -space.xs,
    end: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.solid,
  },
}));
