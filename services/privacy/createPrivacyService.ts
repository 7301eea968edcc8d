import type { Backend } from '../firebase/connectBackend';
import { exportFile } from './exportFile';

const EXPORT_FILE_NAME = 'mahog-data.json';

export const createPrivacyService = ({ auth, callFunction }: Backend) => ({
  async downloadUserData() {
    const { json } = await callFunction('exportUserData', null);
    await exportFile.save(EXPORT_FILE_NAME, json);
  },

  deleteCachedExport: () => exportFile.deleteCachedCopy(EXPORT_FILE_NAME),

  /** Unlike the session, this is set as soon as sign-in resolves, even without a profile. */
  getAuthUserId: () => auth.currentUser?.uid ?? null,

  deleteAccount: (userId: string) => callFunction('deleteAccount', { userId }),
});
