import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { CallInput } from '@/domain/api/calls';
import { MAX_CASE_REPORT_COUNT } from '@/domain/moderation/limits';
import type { CaseFields, LogEntry, Report, ReportTarget } from '@/domain/moderation/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readQuery, watchQuery } from '../firebase/documents';
import { readListing } from '../listings/listingDocuments';

const IS_OPEN = where('status', '==', 'open');
const OLDEST_FIRST = orderBy('createdAt');
const NEWEST_FIRST = orderBy('createdAt', 'desc');

const buildTargetFilters = (target: ReportTarget) => [
  where('targetType', '==', target.type),
  where('targetId', '==', target.id),
];

/** The rules deny a query that could return a report about the moderator. */
const excludeOwnCases = (moderatorId: string) => where('targetUserId', '!=', moderatorId);

const buildCaseFilters = (target: ReportTarget, targetUserId: string) => [
  ...buildTargetFilters(target),
  where('targetUserId', '==', targetUserId),
];

export function createModerationService({ db, callFunction }: Backend) {
  const reports = collection(db, 'reports');
  const log = collection(db, 'moderationLog');

  const readPublicSellerId = async (listingId: string) =>
    (await readListing(db, listingId))?.sellerId ?? null;

  return {
    fileReport: (input: CallInput<'fileReport'>) => callFunction('fileReport', input),
    decideCase: (input: CallInput<'decideCase'>) => callFunction('decideCase', input),
    reverseDecision: (input: CallInput<'reverseDecision'>) =>
      callFunction('reverseDecision', input),

    /** Reports and log entries identify the seller of a listing that is not public. */
    async readTargetUserId(target: ReportTarget, moderatorId: string): Promise<string | null> {
      if (target.type === 'user') return target.id;
      for (const source of [query(reports, excludeOwnCases(moderatorId)), log]) {
        const [record] = await readQuery<CaseFields>(
          query(source, ...buildTargetFilters(target), limit(1)),
        );
        if (record) return record.targetUserId;
      }
      return readPublicSellerId(target.id);
    },

    watchQueue: (moderatorId: string, maxCount: number, observer: Observer<Report[]>) =>
      watchQuery(
        query(reports, excludeOwnCases(moderatorId), IS_OPEN, OLDEST_FIRST, limit(maxCount)),
        observer,
      ),

    watchOpenReports: (target: ReportTarget, targetUserId: string, observer: Observer<Report[]>) =>
      watchQuery(
        query(
          reports,
          ...buildCaseFilters(target, targetUserId),
          IS_OPEN,
          OLDEST_FIRST,
          limit(MAX_CASE_REPORT_COUNT),
        ),
        observer,
      ),

    watchResolvedReports: (
      target: ReportTarget,
      targetUserId: string,
      maxCount: number,
      observer: Observer<Report[]>,
    ) =>
      watchQuery(
        query(
          reports,
          ...buildCaseFilters(target, targetUserId),
          where('resolvedAt', '!=', null),
          orderBy('resolvedAt', 'desc'),
          limit(maxCount),
        ),
        observer,
      ),

    watchLog: (maxCount: number, observer: Observer<LogEntry[]>) =>
      watchQuery(query(log, NEWEST_FIRST, limit(maxCount)), observer),

    watchUserLog: (userId: string, maxCount: number, observer: Observer<LogEntry[]>) =>
      watchQuery(
        query(log, where('targetUserId', '==', userId), NEWEST_FIRST, limit(maxCount)),
        observer,
      ),
  };
}
