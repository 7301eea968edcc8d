import type { StorageEntry } from '../storage/StorageEntry';
import type { SignedInUser } from './types';

/** Cached profile of the signed-in user, for starting offline. */
export const lastUserEntry: StorageEntry<SignedInUser> = {
  key: 'lastUser',
  version: 1,
  parse(stored) {
    const user = stored as SignedInUser;
    const hasTextFields = [user.id, user.email, user.displayName].every(
      (text) => typeof text === 'string',
    );
    return hasTextFields && user.createdAt.getTime() > 0 ? user : null;
  },
};

/** The email address of the last sign-in link requested on this device. */
export const linkEmailEntry: StorageEntry<string> = {
  key: 'linkEmail',
  version: 1,
  parse: (stored) => (typeof stored === 'string' ? stored : null),
};
