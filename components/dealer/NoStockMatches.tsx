import { useT } from '@/hooks/language/useLanguage';
import { StateCard } from '../ui/StateCard';

export function NoStockMatches({ onClear }: { onClear(): void }) {
  const t = useT();
  return (
    <StateCard
      icon="search-outline"
      title={t('dealer.noMatchesTitle')}
      body={t('dealer.noMatchesBody')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
