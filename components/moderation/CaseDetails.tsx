import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isPenalty, selectReportsToResolve } from '@/domain/moderation/actions';
import { getCaseId } from '@/domain/moderation/cases';
import type { CaseAction, ReportTarget } from '@/domain/moderation/types';
import type { PagedList } from '@/hooks/core/usePagedSubscription';
import { useT } from '@/hooks/language/useLanguage';
import { useCase } from '@/hooks/moderation/useCase';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Notice } from '../ui/Notice';
import { SkeletonRows } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { CaseTarget } from './CaseTarget';
import { DecisionSheet } from './DecisionSheet';
import { LogRow } from './LogRow';
import { ReportCard } from './ReportCard';
import { ShowMoreButton } from './ShowMoreButton';

interface HistoryProps<Item> {
  title: string;
  list: PagedList<Item>;
  renderRow(item: Item): ReactNode;
}

function HistorySection<Item>({ title, list, renderRow }: HistoryProps<Item>) {
  return (
    <AsyncContent value={list.items} loading={null} empty={null}>
      {(items) => (
        <Stack gap="ms">
          <Heading variant="lead" title={title} />
          {items.map(renderRow)}
          <ShowMoreButton list={list} />
        </Stack>
      )}
    </AsyncContent>
  );
}

export function CaseDetails({
  target,
  targetUserId,
}: {
  target: ReportTarget;
  targetUserId: string;
}) {
  const t = useT();
  const { user, listing, openReports, resolvedReports, userLog, actions } = useCase(
    target,
    targetUserId,
  );
  const form = useDecisionForm();

  function startDecision(action: CaseAction) {
    const reports = selectReportsToResolve(action, openReports.data ?? []);
    form.openSheet({ action, target, reportIds: reports.map(({ id }) => id) });
  }

  const actionButtons = openReports.status === 'ready' && actions.length > 0 && (
    <Row wrap>
      {actions.map((action) => (
        <Button
          key={action}
          bar
          variant={isPenalty(action) ? 'danger' : 'ink'}
          label={t(`moderation.actions.${action}.label`)}
          onPress={() => startDecision(action)}
          style={styles.actionButton}
        />
      ))}
    </Row>
  );

  return (
    <Screen title={t('moderation.case.title')} footer={actionButtons}>
      <CaseTarget user={user} listing={listing} />
      <AsyncContent
        value={openReports}
        loading={<SkeletonRows count={2} />}
        empty={<Notice tone="success" message={t('moderation.case.noOpenReports')} />}
      >
        {(reports) => (
          <Stack gap="ms">
            <Heading variant="lead" title={t('moderation.case.openReports')} />
            {reports.map((report, index) => (
              <ReportCard
                key={report.id}
                report={report}
                isInitiallyExpanded={index === 0 || report.reporterId === null}
              />
            ))}
          </Stack>
        )}
      </AsyncContent>
      <HistorySection
        title={t('moderation.case.earlierDecisions')}
        list={userLog}
        renderRow={(entry) => (
          <LogRow
            key={entry.id}
            entry={entry}
            currentCaseId={getCaseId(target)}
            onReverse={form.openSheet}
          />
        )}
      />
      <HistorySection
        title={t('moderation.case.earlierReports')}
        list={resolvedReports}
        renderRow={(report) => <ReportCard key={report.id} report={report} />}
      />
      <DecisionSheet form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ actionButton: { flexGrow: 1, flexBasis: 136 } });
