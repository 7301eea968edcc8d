import { isolate } from '@/domain/language/bidi';
import { useFetch } from '../core/useSubscription';
import { useT } from '../language/useLanguage';

/** Current display name of `userId`, bidi-isolated for use inside a sentence. */
export function useUserName(userId: string | null): string {
  const t = useT();
  const user = useFetch(`user ${userId}`, async ({ account }) =>
    userId ? account.readUser(userId) : null,
  );
  if (user.status !== 'ready') return '…';
  return user.data ? isolate(user.data.displayName) : t('common.deletedUser');
}
