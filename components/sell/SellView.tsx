import type { EditableListing } from '@/domain/listings/review';
import { useT } from '@/hooks/language/useLanguage';
import { useCopyToDraft } from '@/hooks/sell/useCopyToDraft';
import { useEditableListing } from '@/hooks/sell/useEditableListing';
import { Screen } from '../layout/Screen';
import { SignInGuard } from '../layout/SignInGuard';
import { AsyncContent } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { ListingUnavailable } from './ListingUnavailable';
import { WizardLoader } from './WizardLoader';

function CopyProgress({ source }: { source: EditableListing }) {
  useCopyToDraft(source);
  return <SkeletonRows />;
}

function CopyLoader({ sourceId }: { sourceId: string }) {
  const t = useT();
  return (
    <Screen width="form" title={t('sell.title')}>
      <AsyncContent
        value={useEditableListing(sourceId)}
        loading={<SkeletonRows />}
        empty={<ListingUnavailable reason="notCopyable" />}
      >
        {(source) => <CopyProgress source={source} />}
      </AsyncContent>
    </Screen>
  );
}

export function SellView({ copyOf }: { copyOf?: string }) {
  return (
    <SignInGuard title="sell.title">
      {(user) =>
        copyOf ? (
          <CopyLoader key={copyOf} sourceId={copyOf} />
        ) : (
          <WizardLoader user={user} edited={null} />
        )
      }
    </SignInGuard>
  );
}
