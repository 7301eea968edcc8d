import { doc, runTransaction } from 'firebase/firestore';
import type { Backend } from '../firebase/connectBackend';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';
import { exportFile } from './exportFile';

const EXPORT_FILE_NAME = 'mahog-data.json';

export const createPrivacyService = ({ auth, db, callFunction }: Backend) => ({
  async downloadUserData() {
    const { json } = await callFunction('exportUserData', null);
    await exportFile.save(EXPORT_FILE_NAME, json);
  },

  deleteCachedExport: () => exportFile.deleteCachedCopy(EXPORT_FILE_NAME),

  /** Unlike the session, this is set as soon as sign-in resolves, even without a profile. */
  getAuthUserId: () => auth.currentUser?.uid ?? null,

  /** Uses a transaction because a plain read returns the profile listener's possibly stale copy. */
  isProfileDeleted: (userId: string) =>
    runTransaction(db, async (tx) => !(await tx.get(doc(db, 'users', userId))).exists()).catch(
      rethrowFirebaseError,
    ),

  deleteAccount: (userId: string) => callFunction('deleteAccount', { userId }),
});
