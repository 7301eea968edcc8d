import type { ReactNode } from 'react';
import { radius } from '@/constants/metrics';
import { isOnSale } from '@/domain/listings/visibility';
import { useListing } from '@/hooks/detail/useListing';
import { useT } from '@/hooks/language/useLanguage';
import { isBillingAvailable } from '@/hooks/promotion/isBillingAvailable';
import { useCheckout } from '@/hooks/promotion/useCheckout';
import { useTierPrices } from '@/hooks/promotion/useTierPrices';
import { Screen } from '../layout/Screen';
import { ErrorState } from '../ui/AsyncContent';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { PromoteForm } from './PromoteForm';
import { GrantedState, NotPromotableState, UnavailableState } from './PromoteStates';

const LoadingState = () => (
  <>
    <SkeletonRows count={1} photo={170} />
    <Skeleton height={220} borderRadius={radius.card} />
    <Skeleton height={220} borderRadius={radius.card} />
  </>
);

export function PromoteView({ listingId, userId }: { listingId: string; userId: string }) {
  const t = useT();
  const listing = useListing(listingId);
  const prices = useTierPrices();
  const checkout = useCheckout();
  const renderState = (state: ReactNode) => (
    <Screen title={t('promotion.title')} width="content">
      {state}
    </Screen>
  );

  if (!isBillingAvailable() || prices.data?.length === 0) return renderState(<UnavailableState />);
  if (checkout.grant) return renderState(<GrantedState grant={checkout.grant} />);
  if (listing.status === 'failed') return renderState(<ErrorState {...listing} />);
  if (prices.status === 'failed') return renderState(<ErrorState {...prices} />);
  if (listing.status === 'loading' || prices.status === 'loading') {
    return renderState(<LoadingState />);
  }
  if (!listing.data || !isOnSale(listing.data)) {
    return renderState(<NotPromotableState reason="notActive" />);
  }
  if (listing.data.sellerId !== userId) {
    return renderState(<NotPromotableState reason="notOwner" />);
  }
  return <PromoteForm listing={listing.data} prices={prices.data} checkout={checkout} />;
}
