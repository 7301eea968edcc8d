import { getUrgency } from '@/domain/moderation/cases';
import type { Report } from '@/domain/moderation/types';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PILL_STYLES = {
  normal: { tone: 'neutral', icon: 'time-outline' },
  urgent: { tone: 'warning', icon: 'warning-outline' },
  overdue: { tone: 'error', icon: 'alert-circle' },
} as const;

export function DeadlinePill({ dueAt }: { dueAt: Date }) {
  const t = useT();
  const format = useFormat();
  const urgency = useClockValue((now) => getUrgency(dueAt, now));
  const duration = useClockValue((now) =>
    format.duration(Math.abs(dueAt.getTime() - now.getTime())),
  );
  const labelKey = urgency === 'overdue' ? 'moderation.queue.overdue' : 'moderation.queue.timeLeft';
  return <Pill {...PILL_STYLES[urgency]} label={t(labelKey, { duration })} />;
}

export function ReportTimes({ report }: { report: Report }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row wrap gap="ms" style={{ rowGap: 0 }}>
      <Text variant="small" color="muted">
        {t('moderation.queue.filed', { time: format.dateAndTime(report.createdAt) })}
      </Text>
      <Text variant="small" color="muted">
        {t('moderation.queue.due', { time: format.dateAndTime(report.dueAt) })}
      </Text>
    </Row>
  );
}
