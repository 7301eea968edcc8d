import type { CallInput, CallName, CallResult } from '@/domain/api/calls';
import { runCallable } from '@/functions/src/core/runCallable';
import type { Server } from '@/functions/src/core/server';
import { callables } from '@/functions/src/registry';
import type { Account } from './addUser';

export type Caller = Pick<Account, 'id' | 'email' | 'emailConfirmed' | 'role'> & {
  signedInAt?: Date;
};

/** Runs a callable in-process as `caller`, including authorization and input validation. */
export function callAsUser<Name extends CallName>(
  server: Server,
  caller: Caller | null,
  name: Name,
  input: CallInput<Name>,
) {
  const identity = caller && { signedInAt: server.now(), ...caller, roleClaim: caller.role };
  return runCallable(server, callables[name], identity, input) as Promise<CallResult<Name>>;
}
