import { useCurrentUserId } from '@/hooks/account/useSession';
import { useUser } from '@/hooks/account/useUser';
import { useT } from '@/hooks/language/useLanguage';
import { Screen } from '../layout/Screen';
import { ShareSellerButton } from '../sharing/ShareSellerButton';
import { AsyncContent } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { SellerPage } from './SellerPage';
import { InactiveSellerState } from './SellerStates';

export function SellerView({ id }: { id: string }) {
  const t = useT();
  const user = useUser(id);
  const isOwner = useCurrentUserId() === id;
  return (
    <Screen
      title={t(isOwner ? 'sellers.ownTitle' : 'sellers.title')}
      width="content"
      scroll={false}
      actions={user.data && !user.data.suspended && <ShareSellerButton seller={user.data} />}
    >
      <AsyncContent
        value={user}
        loading={<SkeletonRows count={1} photo={64} />}
        empty={<InactiveSellerState />}
      >
        {(seller) => (seller.suspended ? <InactiveSellerState /> : <SellerPage seller={seller} />)}
      </AsyncContent>
    </Screen>
  );
}
