import type { CallName } from '@/domain/api/calls';
import { AppError } from '@/domain/errors/AppError';
import { getUsersCollection } from '../account/collections';
import type { Callable, Callers, Identity } from './area';
import { readDocument } from './documents';
import type { Server } from './server';

/**
 * Checks the stored profile too, because a token stays valid after suspension, demotion or
 * deletion.
 */
async function authorizeCaller(server: Server, access: keyof Callers, identity: Identity | null) {
  if (access === 'anyone') return null;
  if (!identity) throw new AppError('common.errors.signedOut');
  if (access === 'signedIn') return identity;

  const user = await readDocument(getUsersCollection(server.db).doc(identity.id));
  if (!user) throw new AppError('common.errors.signedOut');
  if (user.suspended) throw new AppError('common.errors.suspended');
  const isModerator = user.role === 'moderator' && identity.roleClaim === 'moderator';
  if (access === 'moderator' && !isModerator) throw new AppError('common.errors.forbidden');
  return { ...user, signedInAt: identity.signedInAt };
}

/** Authorizes `identity`, validates `input` and runs `callable`. */
export async function runCallable(
  server: Server,
  callable: Callable<CallName, keyof Callers>,
  identity: Identity | null,
  input: unknown,
): Promise<unknown> {
  const caller = await authorizeCaller(server, callable.access, identity);
  const parsed = callable.input.safeParse(input);
  if (!parsed.success) {
    const field = String(parsed.error.issues[0]?.path.at(-1) ?? 'input');
    throw new AppError('common.errors.invalid', { field });
  }
  return callable.run(server, caller, parsed.data);
}
