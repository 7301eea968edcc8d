import { groupReportsByCase, type QueueCase } from '@/domain/moderation/cases';
import type { LogEntry, Report } from '@/domain/moderation/types';
import { useCurrentUserId } from '../account/useSession';
import { type PagedList, usePagedSubscription } from '../core/usePagedSubscription';

const QUEUE_PAGE_SIZE = 50;
const LOG_PAGE_SIZE = 25;

export function useQueue(): PagedList<QueueCase> {
  const moderatorId = useCurrentUserId();
  const { items: reports, ...paging } = usePagedSubscription<Report>(
    `moderation queue ${moderatorId}`,
    QUEUE_PAGE_SIZE,
    ({ moderation }, maxCount, observer) =>
      moderatorId ? moderation.watchQueue(moderatorId, maxCount, observer) : undefined,
  );
  if (reports.status !== 'ready') return { ...paging, items: reports };
  return { ...paging, items: { status: 'ready', data: groupReportsByCase(reports.data) } };
}

export const useModerationLog = () =>
  usePagedSubscription<LogEntry>(
    'moderation log',
    LOG_PAGE_SIZE,
    ({ moderation }, maxCount, observer) => moderation.watchLog(maxCount, observer),
  );
