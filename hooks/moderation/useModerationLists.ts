import type { LogEntry, Report } from '@/domain/moderation/types';
import { usePagedSubscription } from './usePagedSubscription';

const QUEUE_PAGE_SIZE = 50;
const LOG_PAGE_SIZE = 25;

export const useQueue = () =>
  usePagedSubscription<Report>(
    'moderation queue',
    QUEUE_PAGE_SIZE,
    ({ moderation }, maxCount, observer) => moderation.watchQueue(maxCount, observer),
  );

export const useModerationLog = () =>
  usePagedSubscription<LogEntry>(
    'moderation log',
    LOG_PAGE_SIZE,
    ({ moderation }, maxCount, observer) => moderation.watchLog(maxCount, observer),
  );
