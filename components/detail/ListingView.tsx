import { radius } from '@/constants/metrics';
import { useListingDetail } from '@/hooks/detail/useListingDetail';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { ListingPage } from './ListingPage';

export function ListingView({ id }: { id: string }) {
  const t = useT();
  const detail = useListingDetail(id);
  if (detail.data && !detail.data.isBlocked) return <ListingPage {...detail.data} />;
  return (
    <Screen title={t('detail.title')} width="form">
      <AsyncContent
        value={detail}
        loading={
          <>
            <Skeleton aspectRatio={1} borderRadius={radius.sheet} />
            <SkeletonRows count={2} photo={44} />
          </>
        }
        empty={
          <StateCard
            icon="watch-outline"
            title={t('common.gone')}
            body={t('detail.goneBody')}
            action={{ label: t('detail.browse'), onPress: () => openScreen('Search') }}
          />
        }
      >
        {() => (
          <StateCard
            icon="ban-outline"
            title={t('detail.blockedTitle')}
            body={t('detail.blockedBody')}
            action={{ label: t('detail.manageBlocks'), onPress: () => openScreen('BlockedUsers') }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
