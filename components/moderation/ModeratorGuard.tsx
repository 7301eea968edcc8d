import type { ReactNode } from 'react';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { SignInGuard } from '../layout/SignInGuard';
import { StateCard } from '../ui/StateCard';

function NoAccessScreen() {
  const t = useT();
  return (
    <Screen title={t('moderation.title')}>
      <StateCard
        icon="lock-closed-outline"
        title={t('moderation.noAccessTitle')}
        body={t('moderation.noAccessBody')}
        action={{ label: t('common.goHome'), onPress: () => openScreen('Home') }}
      />
    </Screen>
  );
}

export function ModeratorGuard({ children }: { children: ReactNode }) {
  return (
    <SignInGuard title="moderation.title">
      {(user) => (user.role === 'moderator' ? children : <NoAccessScreen />)}
    </SignInGuard>
  );
}
