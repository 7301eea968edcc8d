import { useAction } from '../core/useAction';
import { showError } from '../shell/useToast';

export const useDataDownload = () =>
  useAction(({ privacy }) => privacy.downloadUserData(), showError);
