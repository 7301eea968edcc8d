import { useAction } from '../core/useAction';
import { translate } from '../language/useLanguage';
import { showError, showSuccess } from '../shell/useToast';

export const useResendConfirmation = () =>
  useAction(async ({ account }) => {
    await account.sendConfirmation();
    showSuccess(translate('account.resent'));
  }, showError);
