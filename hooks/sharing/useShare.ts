import type { ShareTarget } from '@/domain/sharing/buildShareUrl';
import { loadLazyServices } from '../core/services';
import { useLanguage, useT } from '../language/useLanguage';
import { showError, showSuccess } from '../shell/useToast';

/** Returns a function that shares `headline` and a link to `target`. It also works offline. */
export function useShare(target: ShareTarget, headline: string): () => Promise<void> {
  const t = useT();
  const language = useLanguage();
  return async () => {
    try {
      const { sharing } = await loadLazyServices();
      const channel = await sharing.shareLink(target, headline, language);
      if (channel === 'clipboard') showSuccess(t('sharing.copied'));
    } catch (error) {
      showError(error);
    }
  };
}
