import { parseCaseId } from '@/domain/moderation/cases';
import type { ReportTarget } from '@/domain/moderation/types';
import { useCurrentUserId } from '@/hooks/account/useSession';
import { useT } from '@/hooks/language/useLanguage';
import { useTargetUserId } from '@/hooks/moderation/useCase';
import { replaceScreen } from '@/hooks/shell/navigation';
import { NotFoundView } from '../layout/NotFoundView';
import { Screen } from '../layout/Screen';
import { ErrorState } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { CaseDetails } from './CaseDetails';
import { ModeratorGuard } from './ModeratorGuard';

function CaseLoader({ target }: { target: ReportTarget }) {
  const t = useT();
  const targetUserId = useTargetUserId(target);
  const isOwnCase = useCurrentUserId() === targetUserId.data;
  if (targetUserId.data === null) return <NotFoundView />;
  if (targetUserId.data && !isOwnCase)
    return <CaseDetails target={target} targetUserId={targetUserId.data} />;
  return (
    <Screen title={t('moderation.case.title')}>
      {targetUserId.status === 'loading' && <SkeletonRows />}
      {targetUserId.status === 'failed' && <ErrorState {...targetUserId} />}
      {isOwnCase && (
        <StateCard
          icon="lock-closed-outline"
          title={t('moderation.case.ownCaseTitle')}
          body={t('moderation.errors.ownCase')}
          action={{
            label: t('moderation.case.backToQueue'),
            onPress: () => replaceScreen('Moderation'),
          }}
        />
      )}
    </Screen>
  );
}

export function CaseView({ caseId }: { caseId: string }) {
  const target = parseCaseId(caseId);
  return (
    <ModeratorGuard>{target ? <CaseLoader target={target} /> : <NotFoundView />}</ModeratorGuard>
  );
}
