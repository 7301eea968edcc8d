import { leftToRight } from '@/domain/language/bidi';
import { signInAndReturn } from '@/hooks/account/requireSignIn';
import { useSession } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useT } from '@/hooks/language/useLanguage';
import { getAppVersion } from '@/hooks/settings/appInfo';
import { openScreen } from '@/hooks/shell/navigation';
import { LanguageChoice } from '../account/LanguageChoice';
import { Screen } from '../layout/Screen';
import { DownloadDataRow } from '../privacy/DownloadDataRow';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelList } from '../ui/Panel';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { NotificationsSection } from './NotificationsSection';
import { ProfileSection } from './ProfileSection';
import { SettingsSection } from './SettingsSection';
import { SupportRow } from './SupportRow';

export function SettingsView() {
  const t = useT();
  const { status, user } = useSession();
  const signOut = useSignOut();
  return (
    <Screen title={t('account.settings')} width="form">
      {status === 'restoring' && <SkeletonRows count={3} photo={44} />}
      {status === 'signedOut' && (
        <PanelList>
          <ListRow
            icon="person-outline"
            label={t('common.signIn')}
            detail={t('common.signInBody')}
            onPress={signInAndReturn}
          />
        </PanelList>
      )}
      {user && <ProfileSection key={user.id} user={user} />}
      <Panel>
        <LanguageChoice />
      </Panel>
      {user && <NotificationsSection userId={user.id} />}
      {user && (
        <SettingsSection title={t('settings.privacy')}>
          <PanelList>
            <ListRow
              icon="ban-outline"
              label={t('blocks.title')}
              onPress={() => openScreen('BlockedUsers')}
            />
            <DownloadDataRow />
          </PanelList>
        </SettingsSection>
      )}
      <SettingsSection title={t('settings.about')}>
        <PanelList>
          <SupportRow />
          <ListRow
            icon="document-text-outline"
            label={t('account.terms')}
            onPress={() => openScreen('Terms')}
          />
          <ListRow
            icon="lock-closed-outline"
            label={t('account.privacy')}
            onPress={() => openScreen('Privacy')}
          />
        </PanelList>
      </SettingsSection>
      {user && (
        <PanelList>
          <ListRow
            icon="log-out-outline"
            label={t('account.signOut')}
            detail={leftToRight(user.email)}
            end={null}
            disabled={signOut.busy}
            onPress={signOut.run}
          />
          <ListRow
            danger
            icon="trash-outline"
            label={t('privacy.deleteAccount')}
            onPress={() => openScreen('DeleteAccount')}
          />
        </PanelList>
      )}
      <Text variant="small" color="muted" align="center">
        {t('settings.version', { version: getAppVersion() })}
      </Text>
    </Screen>
  );
}
