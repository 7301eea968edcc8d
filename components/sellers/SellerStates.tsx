import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { startSelling } from '@/hooks/shell/startSelling';
import { StateCard } from '../ui/StateCard';

const openSearch = () => openScreen('Search');

export function NoListingsState({ isOwner }: { isOwner: boolean }) {
  const t = useT();
  return (
    <StateCard
      icon="watch-outline"
      title={t('sellers.emptyTitle')}
      body={t(isOwner ? 'sellers.ownEmptyBody' : 'sellers.emptyBody')}
      action={
        isOwner
          ? { label: t('home.listAWatch'), variant: 'accent', onPress: startSelling }
          : { label: t('detail.browse'), onPress: openSearch }
      }
    />
  );
}

export function BlockedState() {
  const t = useT();
  return (
    <StateCard icon="ban-outline" title={t('detail.blockedTitle')} body={t('detail.blockedBody')} />
  );
}

/** Identical for deleted and suspended accounts, so the page doesn't announce a suspension. */
export function InactiveSellerState() {
  const t = useT();
  return (
    <StateCard
      icon="person-outline"
      title={t('sellers.unavailableTitle')}
      body={t('sellers.unavailableBody')}
      action={{ label: t('detail.browse'), onPress: openSearch }}
    />
  );
}
