import { Linking, Platform } from 'react-native';
import {
  NOTIFICATION_TOPICS,
  type NotificationTopic,
  type UserSettings,
} from '@/domain/account/types';
import { useUserSettings, useUserSettingsError } from '@/hooks/account/useUserSettings';
import { usePushStatus } from '@/hooks/alerts/usePushStatus';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { useNotificationToggle } from '@/hooks/settings/useNotificationToggle';
import { showError } from '@/hooks/shell/useToast';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ErrorNotice, Notice, OfflineNotice } from '../ui/Notice';
import { PanelList } from '../ui/Panel';
import { SkeletonRows } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Toggle } from '../ui/Toggle';
import { SettingsSection } from './SettingsSection';

const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  priceDrops: 'trending-down',
  savedSearches: 'search-outline',
  messages: 'chatbubble-outline',
  offers: 'pricetag-outline',
};

function PushPermissionNotice() {
  const t = useT();
  const { isAvailable, isDisabled, enablePush } = usePushStatus();
  if (!isAvailable) return <Notice tone="warning" message={t('settings.pushUnavailable')} />;
  if (!isDisabled) return null;
  const isDenied = enablePush.error?.code === 'alerts.errors.pushDenied';
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={t(isDenied ? 'alerts.errors.pushDenied' : 'settings.pushOff')}
    >
      <Row wrap>
        {isDenied && Platform.OS !== 'web' && (
          <Button
            variant="outlined"
            label={t('settings.openDeviceSettings')}
            onPress={() => Linking.openSettings().catch(showError)}
          />
        )}
        <Button label={t('alerts.enablePush')} busy={enablePush.busy} onPress={enablePush.run} />
      </Row>
    </Notice>
  );
}

interface TopicToggleProps {
  userId: string;
  notify: UserSettings['notify'];
  topic: NotificationTopic;
}

function TopicToggle({ userId, notify, topic }: TopicToggleProps) {
  const t = useT();
  const toggle = useNotificationToggle(userId, notify, topic);
  return (
    <Toggle
      icon={TOPIC_ICONS[topic]}
      label={t(`settings.topics.${topic}.label`)}
      detail={t(`settings.topics.${topic}.detail`)}
      value={notify[topic]}
      onChange={toggle.run}
    />
  );
}

export function NotificationsSection({ userId }: { userId: string }) {
  const t = useT();
  const isOnline = useOnline();
  const settings = useUserSettings();
  const error = useUserSettingsError();
  return (
    <SettingsSection title={t('settings.notifications')} hint={t('settings.notificationsHint')}>
      <OfflineNotice />
      <PushPermissionNotice />
      {!settings && isOnline && <ErrorNotice error={error} />}
      {!settings && isOnline && !error && (
        <SkeletonRows count={NOTIFICATION_TOPICS.length} photo={44} />
      )}
      {settings && (
        <PanelList>
          {NOTIFICATION_TOPICS.map((topic) => (
            <TopicToggle key={topic} userId={userId} notify={settings.notify} topic={topic} />
          ))}
        </PanelList>
      )}
    </SettingsSection>
  );
}
