import { openURL } from 'expo-linking';
import { isolate, leftToRight } from '@/domain/language/bidi';
import { getServices } from '../core/services';
import { translate } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';

/** Shows the moderator's `reason` for a suspension and offers to email support. */
export async function showSuspension(reason: string | null): Promise<void> {
  const { supportEmail } = getServices().config;
  const paragraphs = [
    reason && translate('account.suspensionReason', { reason: isolate(reason) }),
    translate('account.support', { email: leftToRight(supportEmail) }),
  ];
  const isConfirmed = await requestConfirmation({
    title: translate('common.errors.suspended'),
    body: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: translate('account.contactSupport'),
    cancelLabel: translate('common.close'),
  });
  if (isConfirmed) await openURL(`mailto:${supportEmail}`);
}
