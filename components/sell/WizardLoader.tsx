import type { SignedInUser } from '@/domain/account/types';
import type { EditableListing } from '@/domain/listings/review';
import { useT } from '@/hooks/language/useLanguage';
import { canUploadPhotos } from '@/hooks/photos/canUploadPhotos';
import { useOpenedDraft } from '@/hooks/sell/useOpenedDraft';
import { Screen } from '../layout/Screen';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { Wizard } from './Wizard';

export function WizardLoader({
  user,
  edited,
}: {
  user: SignedInUser;
  edited: EditableListing | null;
}) {
  const t = useT();
  const opened = useOpenedDraft(user, edited);
  const canUpload = canUploadPhotos();
  if (opened && canUpload) return <Wizard userId={user.id} opened={opened} edited={edited} />;
  return (
    <Screen width="form" title={t(edited ? 'sell.editTitle' : 'sell.title')}>
      {canUpload ? (
        <SkeletonRows />
      ) : (
        <StateCard
          icon="images-outline"
          title={t('sell.unavailable.title')}
          body={t('sell.unavailable.body')}
        />
      )}
    </Screen>
  );
}
