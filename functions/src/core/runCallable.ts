import type { CallName } from '@/domain/api/calls';
import { Refusal } from '@/domain/errors/Refusal';
import { users } from '../account/collections';
import type { Callable, Callers, Identity } from './area';
import { read } from './documents';
import type { Server } from './server';

/** A token outlives suspension, demotion and deletion, so the profile has the last word. */
async function admit(server: Server, access: keyof Callers, identity: Identity | null) {
  if (access === 'anyone') return null;
  if (!identity) throw new Refusal('common.errors.signedOut');
  if (access === 'signedIn') return identity;

  const user = await read(users(server.db).doc(identity.id));
  if (!user) throw new Refusal('common.errors.signedOut');
  if (user.suspended) throw new Refusal('common.errors.suspended');
  const moderates = user.role === 'moderator' && identity.roleClaim === 'moderator';
  if (access === 'moderator' && !moderates) throw new Refusal('common.errors.forbidden');
  return { ...user, signedInAt: identity.signedInAt };
}

/** The one way into a callable: check the caller, check the input, run. */
export async function runCallable(
  server: Server,
  callable: Callable<CallName, keyof Callers>,
  identity: Identity | null,
  input: unknown,
): Promise<unknown> {
  const caller = await admit(server, callable.access, identity);
  const parsed = callable.input.safeParse(input);
  if (!parsed.success) {
    const field = String(parsed.error.issues[0]?.path.at(-1) ?? 'input');
    throw new Refusal('common.errors.invalid', { field });
  }
  return callable.run(server, caller, parsed.data);
}
