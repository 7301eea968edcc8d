import type { SignedInUser } from '@/domain/account/types';
import { useResendConfirmation } from '@/hooks/account/useResendConfirmation';
import { useSession } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { SignInCard } from '../layout/SignInGuard';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel, PanelList } from '../ui/Panel';
import { SkeletonRows } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LanguageChoice } from './LanguageChoice';

function ProfileSection({ user }: { user: SignedInUser }) {
  const t = useT();
  const resend = useResendConfirmation();
  return (
    <>
      <Panel>
        <Row gap="md">
          <Avatar name={user.displayName} size={60} />
          <Stack gap="none" fill>
            <Text variant="heading" direction="auto">
              {user.displayName}
            </Text>
            <Text variant="small" color="secondary" direction="ltr">
              {user.email}
            </Text>
          </Stack>
        </Row>
        {!user.emailConfirmed && (
          <Notice icon="mail-outline" message={t('account.unconfirmed')}>
            <Row>
              <Button
                variant="outlined"
                label={t('account.resend')}
                busy={resend.busy}
                onPress={resend.run}
              />
            </Row>
          </Notice>
        )}
      </Panel>
      <PanelList>
        <ListRow
          icon="watch-outline"
          label={t('account.myListings')}
          onPress={() => openScreen('MyListings')}
        />
        <ListRow
          icon="heart-outline"
          label={t('common.nav.saved')}
          onPress={() => openScreen('Saved')}
        />
        <ListRow
          icon="notifications-outline"
          label={t('common.nav.alerts')}
          onPress={() => openScreen('Alerts')}
        />
        <ListRow
          icon="storefront-outline"
          label={t('account.myPage')}
          onPress={() => openScreen('Seller', { id: user.id })}
        />
        {user.role === 'moderator' && (
          <ListRow
            icon="shield-checkmark-outline"
            label={t('account.moderation')}
            onPress={() => openScreen('Moderation')}
          />
        )}
      </PanelList>
    </>
  );
}

export function AccountView() {
  const t = useT();
  const { status, user } = useSession();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.nav.account')} back={false} width="form">
      {status === 'restoring' && <SkeletonRows count={3} photo={60} />}
      {status === 'signedOut' && <SignInCard />}
      {user && <ProfileSection user={user} />}
      <PanelList>
        <ListRow
          icon="trending-up"
          label={t('common.nav.priceIndex')}
          onPress={() => openScreen('PriceIndex')}
        />
        <ListRow
          icon="pricetags-outline"
          label={t('common.nav.recentlySold')}
          onPress={() => openScreen('RecentlySold')}
        />
        <ListRow
          icon="settings-outline"
          label={t('account.settings')}
          onPress={() => openScreen('Settings')}
        />
      </PanelList>
      <LanguageChoice />
      {user && (
        <Button
          variant="outlined"
          icon="log-out-outline"
          label={t('account.signOut')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
      )}
    </Screen>
  );
}
