import type { User } from '@/domain/account/types';
import type { Language } from '@/domain/language/languages';
import { getSettingsRef } from '@/functions/src/account/collections';
import { writeProfile } from '@/functions/src/account/writeProfile';
import type { Server } from '@/functions/src/core/server';
import { PASSWORD } from '../demo/logins';
import { generateId } from './generateId';

export type Account = User & { email: string; language: Language };

/** Creates an account with a registered push token. Its password is `PASSWORD`. */
export async function addUser(server: Server, overrides: Partial<Account> = {}): Promise<Account> {
  const id = generateId();
  const account: Account = {
    id,
    email: `${generateId().toLowerCase()}@mahog.test`,
    displayName: `Collector ${generateId().replace(/\d/g, 'x').slice(0, 6)}`,
    city: 'tel-aviv',
    role: 'user',
    suspended: false,
    emailConfirmed: false,
    createdAt: server.now(),
    language: 'en',
    ...overrides,
  };
  const { email, language, ...user } = account;
  const emailVerified = user.emailConfirmed;
  await server.auth.createUser({ uid: user.id, email, password: PASSWORD, emailVerified });
  await server.auth.setCustomUserClaims(user.id, { role: user.role });
  await server.db.runTransaction(async (tx) =>
    writeProfile(server.db, tx, user, { email, language }),
  );
  await getSettingsRef(server.db, user.id).update({ pushToken: `token-${generateId()}` });
  return account;
}
