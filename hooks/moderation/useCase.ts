import type { User } from '@/domain/account/types';
import type { Listing } from '@/domain/listings/types';
import { getCaseActions, getReversalAction } from '@/domain/moderation/actions';
import { getCaseId } from '@/domain/moderation/cases';
import type { LogEntry, Report, ReportTarget } from '@/domain/moderation/types';
import { useCurrentUserId } from '../account/useSession';
import { usePagedSubscription } from '../core/usePagedSubscription';
import { useFetch, useSubscription } from '../core/useSubscription';

const HISTORY_PAGE_SIZE = 10;

export function useTargetUserId(target: ReportTarget) {
  const moderatorId = useCurrentUserId();
  return useFetch(`${moderatorId} ${getCaseId(target)}`, async ({ moderation }) =>
    moderatorId ? moderation.readTargetUserId(target, moderatorId) : null,
  );
}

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
    moderation.watchOpenReports(target, targetUserId, observer),
  );
  const resolvedReports = usePagedSubscription<Report>(
    caseId,
    HISTORY_PAGE_SIZE,
    ({ moderation }, maxCount, observer) =>
      moderation.watchResolvedReports(target, targetUserId, maxCount, observer),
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
