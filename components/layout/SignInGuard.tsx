import { Fragment, type ReactNode } from 'react';
import type { SignedInUser } from '@/domain/account/types';
import { useSession } from '@/hooks/account/useSession';
import { signInAndReturn } from '@/hooks/account/requireSignIn';
import { useT } from '@/hooks/language/useLanguage';
import type { MessageKey } from '@/locales/types';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { Screen } from './Screen';

interface Props {
  title: MessageKey;
  back?: boolean;
  children(user: SignedInUser): ReactNode;
}

/** Requires a signed-in user. Remounts `children` per user id, so no state crosses accounts. */
export function SignInGuard({ title, back, children }: Props) {
  const t = useT();
  const { status, user } = useSession();
  if (user) return <Fragment key={user.id}>{children(user)}</Fragment>;
  return (
    <Screen title={t(title)} back={back}>
      {status === 'restoring' ? <SkeletonRows /> : <SignInCard />}
    </Screen>
  );
}

export function SignInCard() {
  const t = useT();
  return (
    <StateCard
      icon="person-outline"
      title={t('common.signInTitle')}
      body={t('common.signInBody')}
      action={{ label: t('common.signIn'), variant: 'accent', onPress: signInAndReturn }}
    />
  );
}
