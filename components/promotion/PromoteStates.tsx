import type { Grant } from '@/domain/promotion/types';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useUnfinishedPurchases } from '@/hooks/promotion/useUnfinishedPurchases';
import { goBack, openScreen, replaceScreen } from '@/hooks/shell/navigation';
import { Button } from '../ui/Button';
import { StateCard } from '../ui/StateCard';

const openMyListings = () => replaceScreen('MyListings');

export function GrantedState({ grant }: { grant: Grant }) {
  const t = useT();
  const date = useFormat().dateAndTime(new Date(grant.expiresAtMs));
  return (
    <StateCard
      icon="sparkles"
      title={t('promotion.grantedTitle')}
      body={t('promotion.granted', { tier: t(`common.tier.${grant.tier}`), date })}
      action={{ label: t('promotion.seeOnHome'), onPress: () => openScreen('Home') }}
    >
      <Button variant="text" label={t('common.done')} onPress={goBack} />
    </StateCard>
  );
}

export function UnavailableState() {
  const t = useT();
  return (
    <StateCard
      icon="card-outline"
      title={t('promotion.unavailableTitle')}
      body={t('promotion.errors.unavailable')}
      action={{ label: t('promotion.myListings'), onPress: openMyListings }}
    />
  );
}

/** If the user holds a paid purchase, offers to apply it to another listing. */
export function NotPromotableState({ reason }: { reason: 'notActive' | 'notOwner' }) {
  const t = useT();
  const paidPurchase = useUnfinishedPurchases().find(({ state }) => state === 'paid');
  return paidPurchase ? (
    <StateCard
      icon="ticket-outline"
      title={t('promotion.unusedTitle', { tier: t(`common.tier.${paidPurchase.tier}`) })}
      body={t('promotion.unusedBody')}
      action={{ label: t('promotion.chooseListing'), onPress: openMyListings }}
    />
  ) : (
    <StateCard
      icon="watch-outline"
      title={t('promotion.notPromotableTitle')}
      body={t(`promotion.errors.${reason}`)}
      action={{ label: t('promotion.myListings'), onPress: openMyListings }}
    />
  );
}
