import type { SignedInUser } from '@/domain/account/types';
import { canApplyEvent } from '@/domain/listings/lifecycle';
import { useT } from '@/hooks/language/useLanguage';
import { useEditableListing } from '@/hooks/sell/useEditableListing';
import { Screen } from '../layout/Screen';
import { SignInGuard } from '../layout/SignInGuard';
import { ErrorState } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { ListingUnavailable } from './ListingUnavailable';
import { WizardLoader } from './WizardLoader';

function ListingLoader({ user, id }: { user: SignedInUser; id: string }) {
  const t = useT();
  const result = useEditableListing(id);
  if (result.data && canApplyEvent(result.data.listing.status, 'edit'))
    return <WizardLoader user={user} edited={result.data} />;
  return (
    <Screen width="form" title={t('sell.editTitle')}>
      {result.status === 'loading' && <SkeletonRows />}
      {result.status === 'failed' && <ErrorState {...result} />}
      {result.status === 'ready' && <ListingUnavailable reason="notEditable" />}
    </Screen>
  );
}

export function EditListingView({ id }: { id: string }) {
  return (
    <SignInGuard title="sell.editTitle">
      {(user) => <ListingLoader user={user} id={id} />}
    </SignInGuard>
  );
}
