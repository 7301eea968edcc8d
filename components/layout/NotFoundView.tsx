import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { StateCard } from '../ui/StateCard';
import { Column } from './Column';

export function NotFoundView() {
  const t = useT();
  return (
    <Column fill justify="center">
      <StateCard
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        body={t('common.notFoundBody')}
        action={{ label: t('common.goHome'), onPress: () => openScreen('Home') }}
      />
    </Column>
  );
}
