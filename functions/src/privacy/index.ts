import type { Area } from '../core/area';
import { deleteAccount } from './deleteAccount';
import { exportUserData } from './exportUserData';
import { finishAccountDeletions, startAccountDeletion } from './processDeletion';

export const privacyArea: Area = {
  callables: { deleteAccount, exportUserData },
  triggers: { startAccountDeletion },
  jobs: { finishAccountDeletions },
};
