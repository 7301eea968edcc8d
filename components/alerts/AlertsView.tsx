import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { useAlertList } from '@/hooks/alerts/useAlertList';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { LoadableList } from '../ui/LoadableList';
import { StateCard } from '../ui/StateCard';
import { Text } from '../ui/Text';
import { AlertRow } from './AlertRow';
import { PushStatusNotice } from './PushStatusNotice';

export function AlertsView({ userId }: { userId: string }) {
  const t = useT();
  const { items, loadNextPage } = useAlertList(userId);
  return (
    <Screen title={t('common.nav.alerts')} scroll={false}>
      <PushStatusNotice />
      <LoadableList
        items={items}
        getKey={(alert) => alert.id}
        renderItem={(alert) => <AlertRow alert={alert} />}
        onEndReached={loadNextPage}
        empty={
          <StateCard
            icon="notifications-outline"
            title={t('alerts.emptyTitle')}
            body={t('alerts.emptyBody')}
            action={{ label: t('saved.browse'), onPress: () => openScreen('Search') }}
          />
        }
        footer={
          <Text variant="caption" color="muted" align="center">
            {t('alerts.retention', { days: ALERT_LIMITS.retentionDays })}
          </Text>
        }
      />
    </Screen>
  );
}
