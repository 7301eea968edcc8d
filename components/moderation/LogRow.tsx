import { getReversalAction, hasNoEffect } from '@/domain/moderation/actions';
import { getCaseId, getCaseTarget } from '@/domain/moderation/cases';
import type { LogEntry } from '@/domain/moderation/types';
import { useCurrentUserId } from '@/hooks/account/useSession';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { openCase } from '@/hooks/moderation/openCase';
import type { DecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useUserName } from '@/hooks/moderation/useUserName';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  entry: LogEntry;
  /** The row omits its link if it belongs to this case. */
  currentCaseId?: string;
  onReverse: DecisionForm['openSheet'];
}

export function LogRow({ entry, currentCaseId, onReverse }: Props) {
  const t = useT();
  const format = useFormat();
  const userName = useUserName(entry.targetUserId);
  const moderatorName = useUserName(entry.moderatorId);
  const isOwnCase = useCurrentUserId() === entry.targetUserId;
  const reversalAction = isOwnCase ? null : getReversalAction(entry);
  const target = getCaseTarget(entry);
  const hasCaseLink = entry.targetUserId !== null && getCaseId(target) !== currentCaseId;
  return (
    <Panel testID="log-row" gap="sm">
      <Row wrap justify="space-between">
        <Text variant="strong">{t(`moderation.actions.${entry.action}.done`)}</Text>
        <Text variant="small" color="muted">
          {format.dateAndTime(entry.createdAt)}
        </Text>
      </Row>
      {entry.listingTitle !== undefined && (
        <Text variant="strong" color="secondary" direction="auto">
          {entry.listingTitle}
        </Text>
      )}
      {entry.reversedAt && <Pill icon="arrow-undo" label={t('moderation.log.reversed')} />}
      {hasNoEffect(entry) && <Pill label={t('moderation.log.unchanged')} />}
      <Text selectable direction="auto">
        {entry.reason}
      </Text>
      <Stack gap="none">
        <Text variant="small" color="secondary">
          {t('moderation.log.user', { name: userName })}
        </Text>
        <Text variant="small" color="secondary">
          {t('moderation.log.moderator', { name: moderatorName })}
        </Text>
      </Stack>
      {(reversalAction || hasCaseLink) && (
        <Row wrap>
          {hasCaseLink && (
            <Button
              variant="outlined"
              label={t('moderation.log.openCase')}
              onPress={() => openCase(target)}
            />
          )}
          {reversalAction && (
            <Button
              variant="outlined"
              icon="arrow-undo-outline"
              label={t(`moderation.actions.${reversalAction}.label`)}
              onPress={() => onReverse({ action: reversalAction, logEntryId: entry.id })}
            />
          )}
        </Row>
      )}
    </Panel>
  );
}
