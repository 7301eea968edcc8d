import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import { MAX_SIGN_IN_AGE_MS } from '@/domain/privacy/limits';
import { after } from '@/domain/time/durations';
import { getUsersCollection } from '../account/collections';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { plainIdSchema } from '../core/schemas';
import { requestAccountDeletion } from './requestAccountDeletion';

/** Idempotent. Does not require a profile, so that an incomplete sign-up can be deleted too. */
export const deleteAccount: Callable<'deleteAccount', 'signedIn'> = {
  access: 'signedIn',
  input: z.object({ userId: plainIdSchema }),
  async run(server, caller, { userId }) {
    const profile = await readDocument(getUsersCollection(server.db).doc(caller.id));
    if (profile?.suspended) throw new AppError('common.errors.suspended');
    const isSignInRecent = server.now() <= after(caller.signedInAt, MAX_SIGN_IN_AGE_MS);
    if (!isSignInRecent || userId !== caller.id) throw new AppError('privacy.errors.signInAgain');
    await requestAccountDeletion(server, caller.id);
  },
};
