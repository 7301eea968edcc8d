import { radius, space } from '@/constants/metrics';
import { listingTitle } from '@/domain/listings/title';
import { getCaseTarget, getUrgency, type QueueCase } from '@/domain/moderation/cases';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useT } from '@/hooks/language/useLanguage';
import { openCase } from '@/hooks/moderation/openCase';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { DeadlinePill, ReportTimes } from './Deadline';

const THUMBNAIL_SIZE = 64;

export function QueueRow({ queueCase: { oldestReport, reports } }: { queueCase: QueueCase }) {
  const t = useT();
  const styles = useStyles();
  const urgency = useClockValue((now) => getUrgency(oldestReport.dueAt, now));
  const listing = oldestReport.evidence?.listing;
  const displayName = oldestReport.evidence?.displayName ?? null;
  const reasonLabels = new Set(reports.map(({ reason }) => t(`moderation.reasons.${reason}`)));
  return (
    <Tappable
      testID="queue-row"
      role="link"
      label={null}
      onPress={() => openCase(getCaseTarget(oldestReport))}
      style={[styles.row, styles[urgency]]}
    >
      <Row gap="ms">
        {listing ? (
          <Photo url={listing.photoUrls[0] ?? null} alt="" style={styles.thumbnail} />
        ) : (
          <Avatar name={displayName} size={THUMBNAIL_SIZE} />
        )}
        <Stack gap="xs" fill>
          <Text variant="strong" direction="auto" numberOfLines={2}>
            {listing ? listingTitle(listing) : displayName}
          </Text>
          <Text variant="small" color="secondary">
            {[...reasonLabels].join(' · ')}
          </Text>
          <Row wrap gap="xs">
            <DeadlinePill dueAt={oldestReport.dueAt} />
            {reports.length > 1 && (
              <Pill
                tone="accent"
                label={t('moderation.queue.reportCount', { count: reports.length })}
              />
            )}
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <ReportTimes report={oldestReport} />
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.panel,
    borderWidth: 1,
    backgroundColor: colors.panel,
  },
  normal: { borderColor: colors.line },
  urgent: { borderColor: colors.warning },
  overdue: { borderColor: colors.error },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.tile },
}));
