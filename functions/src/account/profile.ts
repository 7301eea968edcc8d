import { z } from 'zod';
import { checkDisplayName, DISPLAY_NAME_LENGTH } from '@/domain/account/displayName';
import { PROFILE_UPDATE_RATE_LIMIT } from '@/domain/account/limits';
import type { User } from '@/domain/account/types';
import { AppError } from '@/domain/errors/AppError';
import { LANGUAGES } from '@/domain/language/languages';
import { isCity } from '@/domain/places/cities';
import { findAbuse } from '@/domain/safety/findAbuse';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { spendQuota } from '../core/quota';
import { getDeletionsCollection, getUsersCollection } from './collections';
import { writeProfile } from './writeProfile';

const displayNameSchema = z.string().max(1_000);

function parseDisplayName(input: string): string {
  const name = checkDisplayName(input);
  if (!name.ok) throw new AppError(`account.errors.name.${name.reason}`, DISPLAY_NAME_LENGTH);
  if (findAbuse(name.value).length > 0) throw new AppError('account.errors.name.abusive');
  return name.value;
}

/** Idempotent: a repeated call only sets the role claim again. */
export const createProfile: Callable<'createProfile', 'signedIn'> = {
  access: 'signedIn',
  input: z.object({
    displayName: displayNameSchema,
    language: z.enum(LANGUAGES),
    acceptsTerms: z.literal(true),
  }),
  async run({ db, auth, now }, { id, email, emailConfirmed }, { displayName, language }) {
    if (!email) throw new AppError('common.errors.forbidden');
    const newUser: User = {
      id,
      displayName: parseDisplayName(displayName),
      city: null,
      role: 'user',
      suspended: false,
      emailConfirmed,
      createdAt: now(),
    };
    const { role } = await db.runTransaction(async (tx) => {
      if (await readDocument(getDeletionsCollection(db).doc(id), tx))
        throw new AppError('common.errors.signedOut');
      const existing = await readDocument(getUsersCollection(db).doc(id), tx);
      if (existing?.suspended) throw new AppError('common.errors.suspended');
      if (!existing) writeProfile(db, tx, newUser, { email, language });
      return existing ?? newUser;
    });
    await auth.setCustomUserClaims(id, { role });
  },
};

export const updateProfile: Callable<'updateProfile'> = {
  access: 'member',
  input: z.object({ displayName: displayNameSchema, city: z.string().refine(isCity).nullable() }),
  async run(server, caller, { displayName, city }) {
    const changes = { displayName: parseDisplayName(displayName), city };
    await spendQuota(server, caller.id, PROFILE_UPDATE_RATE_LIMIT);
    await getUsersCollection(server.db).doc(caller.id).update(changes);
  },
};

export const recordEmailConfirmed: Callable<'recordEmailConfirmed'> = {
  access: 'member',
  input: z.null(),
  async run({ db, auth }, caller) {
    const { emailVerified } = await auth.getUser(caller.id);
    await getUsersCollection(db).doc(caller.id).update({ emailConfirmed: emailVerified });
  },
};
