import { isPenalty } from '@/domain/moderation/actions';
import { MAX_DECISION_REASON_LENGTH } from '@/domain/moderation/limits';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import type { DecisionForm } from '@/hooks/moderation/useDecisionForm';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CountedField } from './CountedField';

export function DecisionSheet({ form }: { form: DecisionForm }) {
  const t = useT();
  const isOnline = useOnline();
  if (!form.decision) return null;
  const { action } = form.decision;
  const reportCount = 'reportIds' in form.decision ? form.decision.reportIds.length : 0;
  const label = t(`moderation.actions.${action}.label`);
  return (
    <Sheet
      title={label}
      onClose={form.closeSheet}
      footer={
        <>
          <OfflineNotice />
          <ErrorNotice error={form.requestError} />
          <Button
            large
            variant={isPenalty(action) ? 'danger' : 'ink'}
            label={label}
            busy={form.isSubmitting}
            disabled={!isOnline}
            onPress={form.submitDecision}
          />
        </>
      }
    >
      <Text color="secondary">
        {t(`moderation.actions.${action}.effect`)}{' '}
        {reportCount > 0 && t('moderation.decision.resolves', { count: reportCount })}
      </Text>
      <CountedField
        label={t('moderation.decision.reason')}
        value={form.reason}
        maxCharacterCount={MAX_DECISION_REASON_LENGTH}
        error={form.reasonError}
        onChangeText={form.setReason}
      />
      <Notice
        message={t(
          isPenalty(action)
            ? 'moderation.decision.sharedReason'
            : 'moderation.decision.loggedReason',
        )}
      />
    </Sheet>
  );
}
