import { memo } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import type { DeliveryStatus } from '@/domain/chat/timeline';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const BUBBLE_MAX_WIDTH = '84%';

const DELIVERY_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  failed: 'alert-circle',
};

/** All props are primitives, so that `memo` holds although each snapshot creates new objects. */
interface Props {
  text: string;
  sentAtMs: number;
  isOwn: boolean;
  delivery: DeliveryStatus;
  isSenderDeleted: boolean;
}

export const MessageBubble = memo(function MessageBubble(props: Props) {
  const { text, sentAtMs, isOwn, delivery, isSenderDeleted } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View
      testID="message-bubble"
      style={[styles.bubble, isOwn ? styles.outgoing : styles.incoming]}
    >
      {isSenderDeleted && (
        <Text variant="tag" color="secondary">
          {t('common.deletedUser')}
        </Text>
      )}
      <View style={styles.content}>
        <Text
          selectable
          direction="auto"
          align="natural"
          color={isOwn ? 'onSolid' : 'text'}
          style={styles.text}
        >
          {text}
        </Text>
        <Row gap="xs" style={isOwn && styles.outgoingStatus}>
          <Text variant="caption" color={isOwn ? 'onSolid' : 'secondary'}>
            {format.time(new Date(sentAtMs))}
          </Text>
          {isOwn && (
            <View accessible role="img" aria-label={t(`chat.delivery.${delivery}`)}>
              <Icon name={DELIVERY_ICONS[delivery]} size={14} color="onSolid" />
            </View>
          )}
        </Row>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: BUBBLE_MAX_WIDTH,
    paddingVertical: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: radius.panel,
  },
  outgoing: { backgroundColor: colors.solid, borderBottomEndRadius: space.xs },
  incoming: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.line,
    borderBottomStartRadius: space.xs,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  outgoingStatus: { opacity: 0.72 },
}));
