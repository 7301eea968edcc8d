import type { User } from '@/domain/account/types';
import { type Loadable, useFetch } from '../core/useSubscription';

/** Public profile of user `id`, or null if the account was deleted. */
export const useUser = (id: string): Loadable<User | null> =>
  useFetch(`user ${id}`, ({ account }) => account.readUser(id));
