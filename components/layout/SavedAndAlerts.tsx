import { requireSignIn } from '@/hooks/account/requireSignIn';
import { useUnreadAlerts } from '@/hooks/alerts/useUnreadAlerts';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { IconButton } from '../ui/IconButton';

/** Saved and Alerts buttons, shared by `Capsule` and `WideHeader`. */
export function SavedAndAlerts() {
  const t = useT();
  const unread = useUnreadAlerts();
  return (
    <>
      <IconButton
        icon="heart-outline"
        color="onInk"
        label={t('common.nav.saved')}
        onPress={() => requireSignIn(() => openScreen('Saved'))}
      />
      <IconButton
        icon="notifications-outline"
        color="onInk"
        label={t('common.nav.alerts')}
        unread={unread}
        onPress={() => requireSignIn(() => openScreen('Alerts'))}
      />
    </>
  );
}
