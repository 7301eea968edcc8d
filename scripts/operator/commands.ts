import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Role } from '@/domain/account/types';
import { getUsersCollection } from '@/functions/src/account/collections';
import { readDocument } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/server';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';

export interface Command {
  name: string;
  parameter: string;
  description: string;
  /** Resolves to the message for the operator. */
  run(server: Server, argument: string): Promise<string>;
}

async function findUserId({ auth }: Server, email: string): Promise<string> {
  try {
    return (await auth.getUserByEmail(email)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')
      throw new Error(`No account has the email "${email}".`);
    throw error;
  }
}

/** Sets the claim first, because the app refreshes its ID token when the profile changes. */
async function setRole(server: Server, email: string, role: Role): Promise<string> {
  const userId = await findUserId(server, email);
  const userRef = getUsersCollection(server.db).doc(userId);
  if (!(await readDocument(userRef)))
    throw new Error(
      `The account "${email}" has no profile: sign-up is incomplete or it was deleted.`,
    );
  await server.auth.setCustomUserClaims(userId, { role });
  await userRef.update({ role });
  return `The role of ${email} is now "${role}".`;
}

async function updateEuroRate(server: Server, rate: string): Promise<string> {
  if (!/^\d+(\.\d+)?$/.test(rate))
    throw new Error(`RATE must be a decimal number such as 3.95, but was "${rate}".`);
  await setEuroRate(server, Number(rate));
  return `The rate is now ${rate} ILS per EUR.`;
}

async function deleteAccount(server: Server, email: string): Promise<string> {
  const userId = await findUserId(server, email);
  await requestAccountDeletion(server, userId);
  return `Requested the deletion of ${email}. It is complete when deletions/${userId} has finishedAt.`;
}

export const COMMANDS: Command[] = [
  {
    name: 'grant-moderator',
    parameter: 'EMAIL',
    description: 'Grant the moderator role',
    run: (server, email) => setRole(server, email, 'moderator'),
  },
  {
    name: 'revoke-moderator',
    parameter: 'EMAIL',
    description: 'Revoke the moderator role',
    run: (server, email) => setRole(server, email, 'user'),
  },
  {
    name: 'set-euro-rate',
    parameter: 'RATE',
    description: 'Set the rate in ILS per EUR',
    run: updateEuroRate,
  },
  {
    name: 'delete-account',
    parameter: 'EMAIL',
    description: 'Permanently delete an account and its data',
    run: deleteAccount,
  },
];
