import type { ReportTarget } from '@/domain/moderation/types';
import { useT } from '@/hooks/language/useLanguage';
import { openCase } from '@/hooks/moderation/openCase';
import { useIsModerator } from '@/hooks/moderation/useIsModerator';
import { useReportForm } from '@/hooks/moderation/useReportForm';
import { Button } from '../ui/Button';
import { ReportSheet } from './ReportSheet';

interface Props {
  target: ReportTarget;
  /** Adds the recent messages of this conversation to the evidence. */
  conversationId?: string;
}

/** Moderators also get a button that opens the case of `target` without a report. */
export function ReportButton({ target, conversationId }: Props) {
  const t = useT();
  const isModerator = useIsModerator();
  const form = useReportForm(target, conversationId ?? null);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label={t('moderation.report.button')}
        onPress={form.openSheet}
      />
      {isModerator && (
        <Button
          variant="text"
          icon="shield-checkmark-outline"
          label={t('moderation.moderate')}
          onPress={() => openCase(target)}
        />
      )}
      <ReportSheet
        title={t(`moderation.report.title.${target.type}`)}
        form={form}
        hasConversation={conversationId !== undefined}
      />
    </>
  );
}
