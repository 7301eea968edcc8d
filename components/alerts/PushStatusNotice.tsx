import { usePushStatus } from '@/hooks/alerts/usePushStatus';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

/** Visible only while the user receives no pushes. */
export function PushStatusNotice() {
  const t = useT();
  const { isAvailable, isDisabled, enablePush } = usePushStatus();
  if (!isAvailable)
    return <Notice icon="notifications-off-outline" message={t('alerts.pushUnavailable')} />;
  if (!isDisabled) return null;
  return (
    <Notice icon="notifications-off-outline" message={t('alerts.pushOff')}>
      <Row>
        <Button label={t('alerts.enablePush')} busy={enablePush.busy} onPress={enablePush.run} />
      </Row>
    </Notice>
  );
}
