import type { ListingTab } from '@/domain/listings/tabs';
import { useT } from '@/hooks/language/useLanguage';
import { startSelling } from '@/hooks/shell/startSelling';
import type { IconName } from '../ui/Icon';
import { StateCard } from '../ui/StateCard';

const TAB_ICONS: Record<ListingTab, IconName> = {
  active: 'watch-outline',
  pending: 'hourglass-outline',
  paused: 'pause-circle-outline',
  sold: 'pricetag-outline',
  rejected: 'checkmark-done-outline',
};

export function EmptyTab({ tab }: { tab: ListingTab }) {
  const t = useT();
  const sellAction = {
    label: t('home.listAWatch'),
    variant: 'accent',
    onPress: startSelling,
  } as const;
  return (
    <StateCard
      icon={TAB_ICONS[tab]}
      title={t(`listings.empty.${tab}.title`)}
      body={t(`listings.empty.${tab}.body`)}
      action={tab === 'active' || tab === 'pending' ? sellAction : undefined}
    />
  );
}
