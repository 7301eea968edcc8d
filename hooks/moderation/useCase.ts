import type { User } from '@/domain/account/types';
import type { Listing } from '@/domain/listings/types';
import { getCaseActions, getReversalAction } from '@/domain/moderation/actions';
import { getCaseId } from '@/domain/moderation/cases';
import type { LogEntry, Report, ReportTarget } from '@/domain/moderation/types';
import { useFetch, useSubscription } from '../core/useSubscription';
import { usePagedSubscription } from './usePagedSubscription';

const HISTORY_PAGE_SIZE = 10;

export const useTargetUserId = (target: ReportTarget) =>
  useFetch(getCaseId(target), ({ moderation }) => moderation.readTargetUserId(target));

export function useCase(target: ReportTarget, targetUserId: string) {
  const caseId = getCaseId(target);
  const user = useSubscription<User | null>(targetUserId, ({ account }, observer) =>
    account.watchUser(targetUserId, observer),
  ).data;
  const listing = useSubscription<Listing | null>(
    target.type === 'listing' ? caseId : null,
    ({ detail }, observer) => detail.watchListing(target.id, observer),
  ).data;
  const openReports = useSubscription<Report[]>(caseId, ({ moderation }, observer) =>
    moderation.watchOpenReports(target, observer),
  );
  const resolvedReports = usePagedSubscription<Report>(
    caseId,
    HISTORY_PAGE_SIZE,
    ({ moderation }, maxCount, observer) =>
      moderation.watchResolvedReports(target, maxCount, observer),
  );
  const userLog = usePagedSubscription<LogEntry>(
    targetUserId,
    HISTORY_PAGE_SIZE,
    ({ moderation }, maxCount, observer) =>
      moderation.watchUserLog(targetUserId, maxCount, observer),
  );

  const actions = getCaseActions({
    targetType: target.type,
    openReports: openReports.data ?? [],
    isListingSold: listing?.status === 'sold',
    isListingRemoved: (userLog.items.data ?? []).some(
      (entry) => entry.targetId === target.id && getReversalAction(entry) === 'restoreListing',
    ),
    isUserActive: user?.suspended === false,
  });
  return { user, listing, openReports, resolvedReports, userLog, actions };
}
