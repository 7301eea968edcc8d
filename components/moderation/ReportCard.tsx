import { useState } from 'react';
import type { Evidence, Report } from '@/domain/moderation/types';
import { useT } from '@/hooks/language/useLanguage';
import { useUserName } from '@/hooks/moderation/useUserName';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Divider, Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DeadlinePill, ReportTimes } from './Deadline';
import { EvidenceSection } from './EvidenceSection';
import { HeldRevisionEvidence, HeldSaleEvidence } from './FindingEvidence';
import { ListingEvidence } from './ListingEvidence';
import { MessagesEvidence } from './MessagesEvidence';

function ReporterName({ reporterId }: { reporterId: string }) {
  const t = useT();
  return t('moderation.evidence.reportedBy', { name: useUserName(reporterId) });
}

function EvidenceDetails({ evidence }: { evidence: Evidence }) {
  const t = useT();
  const { finding, listing, messages, displayName } = evidence;
  return (
    <>
      <Divider />
      {finding?.kind === 'heldRevision' && <HeldRevisionEvidence finding={finding} />}
      {finding?.kind === 'heldSale' && <HeldSaleEvidence finding={finding} />}
      {messages.length > 0 && <MessagesEvidence messages={messages} />}
      {listing && <ListingEvidence listing={listing} />}
      {displayName !== null && (
        <EvidenceSection title={t('moderation.evidence.displayName')}>
          <Text direction="auto">{displayName}</Text>
        </EvidenceSection>
      )}
    </>
  );
}

interface Props {
  report: Report;
  isInitiallyExpanded?: boolean;
}

export function ReportCard({ report, isInitiallyExpanded = false }: Props) {
  const t = useT();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { evidence, reporterId, status } = report;
  return (
    <Panel testID="report-card">
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="lead">{t(`moderation.reasons.${report.reason}`)}</Text>
          {status === 'open' ? (
            <DeadlinePill dueAt={report.dueAt} />
          ) : (
            <Pill label={t(`moderation.case.outcomes.${status}`)} />
          )}
        </Row>
        <Text variant="small" color="secondary">
          {reporterId ? (
            <ReporterName reporterId={reporterId} />
          ) : (
            t('moderation.evidence.automatic')
          )}
        </Text>
        <ReportTimes report={report} />
      </Stack>
      {evidence ? (
        <>
          {evidence.reporterText !== '' && (
            <Text selectable direction="auto" align="natural">
              {evidence.reporterText}
            </Text>
          )}
          {isExpanded && <EvidenceDetails evidence={evidence} />}
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'moderation.evidence.hide' : 'moderation.evidence.show')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      ) : (
        <Notice message={t('moderation.evidence.erased')} />
      )}
    </Panel>
  );
}
