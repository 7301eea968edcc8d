import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { groupReportsByCase } from '@/domain/moderation/cases';
import { useT } from '@/hooks/language/useLanguage';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useModerationLog, useQueue } from '@/hooks/moderation/useModerationLists';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { Tabs } from '../ui/Tabs';
import { DecisionSheet } from './DecisionSheet';
import { LogRow } from './LogRow';
import { ModeratorGuard } from './ModeratorGuard';
import { QueueRow } from './QueueRow';
import { ShowMoreButton } from './ShowMoreButton';

interface RowListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactElement;
  footer: ReactElement;
}

function RowList<Item extends { id: string }>({ items, renderRow, footer }: RowListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

function QueueTab() {
  const t = useT();
  const queue = useQueue();
  return (
    <AsyncContent
      value={queue.items}
      loading={<SkeletonRows photo={64} />}
      empty={
        <StateCard
          icon="shield-checkmark-outline"
          title={t('moderation.queue.emptyTitle')}
          body={t('moderation.queue.emptyBody')}
        />
      }
    >
      {(reports) => (
        <RowList
          items={groupReportsByCase(reports)}
          renderRow={(queueCase) => <QueueRow queueCase={queueCase} />}
          footer={<ShowMoreButton list={queue} />}
        />
      )}
    </AsyncContent>
  );
}

function LogTab() {
  const t = useT();
  const log = useModerationLog();
  const form = useDecisionForm();
  return (
    <>
      <AsyncContent
        value={log.items}
        loading={<SkeletonRows photo={64} />}
        empty={
          <StateCard
            icon="document-text-outline"
            title={t('moderation.log.emptyTitle')}
            body={t('moderation.log.emptyBody')}
          />
        }
      >
        {(entries) => (
          <RowList
            items={entries}
            renderRow={(entry) => <LogRow entry={entry} onReverse={form.openSheet} />}
            footer={<ShowMoreButton list={log} />}
          />
        )}
      </AsyncContent>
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

const styles = StyleSheet.create({
  list: { paddingBottom: space.xxl },
  row: { paddingBottom: space.ms },
});
