import { useT } from '@/hooks/language/useLanguage';
import { replaceScreen } from '@/hooks/shell/navigation';
import { StateCard } from '../ui/StateCard';

export function ListingUnavailable({ reason }: { reason: 'notEditable' | 'notCopyable' }) {
  const t = useT();
  return (
    <StateCard
      icon="watch-outline"
      title={t(`sell.${reason}.title`)}
      body={t(`sell.${reason}.body`)}
      action={{ label: t('listings.title'), onPress: () => replaceScreen('MyListings') }}
    />
  );
}
