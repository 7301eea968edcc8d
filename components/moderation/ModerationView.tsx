import { useT } from '@/hooks/language/useLanguage';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useModerationLog, useQueue } from '@/hooks/moderation/useModerationLists';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { LoadableList } from '../ui/LoadableList';
import { StateCard } from '../ui/StateCard';
import { Tabs } from '../ui/Tabs';
import { DecisionSheet } from './DecisionSheet';
import { LogRow } from './LogRow';
import { ModeratorGuard } from './ModeratorGuard';
import { QueueRow } from './QueueRow';
import { ShowMoreButton } from './ShowMoreButton';

function QueueTab() {
  const t = useT();
  const queue = useQueue();
  return (
    <LoadableList
      items={queue.items}
      getKey={({ id }) => id}
      renderItem={(queueCase) => <QueueRow queueCase={queueCase} />}
      empty={
        <StateCard
          icon="shield-checkmark-outline"
          title={t('moderation.queue.emptyTitle')}
          body={t('moderation.queue.emptyBody')}
        />
      }
      footer={<ShowMoreButton list={queue} />}
    />
  );
}

function LogTab() {
  const t = useT();
  const log = useModerationLog();
  const form = useDecisionForm();
  return (
    <>
      <LoadableList
        items={log.items}
        getKey={({ id }) => id}
        renderItem={(entry) => <LogRow entry={entry} onReverse={form.openSheet} />}
        empty={
          <StateCard
            icon="document-text-outline"
            title={t('moderation.log.emptyTitle')}
            body={t('moderation.log.emptyBody')}
          />
        }
        footer={<ShowMoreButton list={log} />}
      />
      <DecisionSheet form={form} />
    </>
  );
}

export function ModerationView({ tab }: { tab: 'queue' | 'log' }) {
  const t = useT();
  return (
    <ModeratorGuard>
      <Screen title={t('moderation.title')} scroll={false}>
        <Tabs
          tabs={[
            { key: 'queue', label: t('moderation.queue.tab') },
            { key: 'log', label: t('moderation.log.tab') },
          ]}
          current={tab}
          onChange={(newTab) => openScreen('Moderation', { tab: newTab })}
        />
        {tab === 'queue' ? <QueueTab /> : <LogTab />}
      </Screen>
    </ModeratorGuard>
  );
}
