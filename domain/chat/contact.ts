import type { User } from '../account/types';
import { AppError } from '../errors/AppError';

interface ContactState {
  /** Null for a deleted account, undefined while unknown. */
  counterpart: Pick<User, 'suspended'> | null | undefined;
  isBlockedByUser: boolean;
  isBlockedByCounterpart: boolean;
}

/** Returns the reason why the user cannot send messages or offers, or null if they can. */
export function findContactError(state: ContactState): AppError | null {
  if (state.counterpart === null) return new AppError('chat.errors.counterpartDeleted');
  if (state.isBlockedByUser) return new AppError('chat.errors.blockedByUser');
  if (state.isBlockedByCounterpart) return new AppError('chat.errors.blockedByCounterpart');
  return state.counterpart?.suspended ? new AppError('chat.errors.counterpartSuspended') : null;
}
