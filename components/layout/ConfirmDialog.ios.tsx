import { useEffect } from 'react';
// eslint-disable-next-line no-restricted-imports -- This file implements `requestConfirmation`.
import { Alert } from 'react-native';
import { translate } from '@/hooks/language/useLanguage';
import { useConfirm } from '@/hooks/shell/useConfirm';

/**
 * UIKit refuses to present a `Modal` while another one is open or closing. The system alert has its
 * own window, so it can follow or cover a sheet.
 */
export function ConfirmDialog() {
  const { pending } = useConfirm();

  useEffect(() => {
    if (!pending) return;
    Alert.alert(pending.title, pending.body, [
      {
        text: pending.cancelLabel ?? translate('common.cancel'),
        style: 'cancel',
        onPress: () => pending.respond(false),
      },
      {
        text: pending.confirmLabel,
        style: pending.destructive ? 'destructive' : 'default',
        onPress: () => pending.respond(true),
      },
    ]);
  }, [pending]);

  return null;
}
