import { useSession } from '../account/useSession';

export const useIsModerator = (): boolean =>
  useSession((session) => session.user?.role === 'moderator');
