import { EVIDENCE_MESSAGE_COUNT, MAX_REPORT_TEXT_LENGTH } from '@/domain/moderation/limits';
import { REPORT_REASONS } from '@/domain/moderation/types';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import type { ReportForm } from '@/hooks/moderation/useReportForm';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldLayout } from '../ui/FieldLayout';
import { Icon } from '../ui/Icon';
import { ErrorNotice, Notice, OfflineNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CountedField } from './CountedField';

interface Props {
  form: ReportForm;
  hasConversation: boolean;
}

function ReportFields({ form, hasConversation }: Props) {
  const t = useT();
  return (
    <>
      <FieldLayout
        label={t('moderation.report.reason')}
        error={form.isReasonMissing ? t('moderation.errors.reportReasonMissing') : null}
      >
        <Row wrap role="radiogroup" aria-label={t('moderation.report.reason')}>
          {REPORT_REASONS.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={t(`moderation.reasons.${reason}`)}
              selected={form.draft.reason === reason}
              onPress={() => form.setReason(reason)}
            />
          ))}
        </Row>
      </FieldLayout>
      <CountedField
        label={t('moderation.report.text')}
        value={form.draft.text}
        maxCharacterCount={MAX_REPORT_TEXT_LENGTH}
        error={form.textError}
        onChangeText={form.setText}
      />
      <Notice icon="eye-off-outline" message={t('moderation.report.anonymous')}>
        {hasConversation && (
          <Text variant="small" color="secondary">
            {t('moderation.report.chatCopied', { count: EVIDENCE_MESSAGE_COUNT })}
          </Text>
        )}
      </Notice>
    </>
  );
}

function ReportConfirmation() {
  const t = useT();
  return (
    <Stack role="alert" gap="sm" align="center">
      <Icon name="checkmark-circle" size={64} color="mintText" />
      <Text variant="lead" align="center">
        {t('moderation.report.sentTitle')}
      </Text>
      <Text color="secondary" align="center">
        {t('moderation.report.sentBody')}
      </Text>
    </Stack>
  );
}

function ReportFooter({ form }: Pick<Props, 'form'>) {
  const t = useT();
  const isOnline = useOnline();
  if (form.step === 'sent')
    return <Button large label={t('common.done')} onPress={form.closeSheet} />;
  return (
    <>
      <OfflineNotice />
      <ErrorNotice error={form.requestError} />
      <Button
        large
        label={t('moderation.report.submit')}
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submitReport}
      />
    </>
  );
}

export function ReportSheet({ title, form, hasConversation }: Props & { title: string }) {
  if (form.step === 'closed') return null;
  return (
    <Sheet title={title} onClose={form.closeSheet} footer={<ReportFooter form={form} />}>
      {form.step === 'sent' ? (
        <ReportConfirmation />
      ) : (
        <ReportFields form={form} hasConversation={hasConversation} />
      )}
    </Sheet>
  );
}
