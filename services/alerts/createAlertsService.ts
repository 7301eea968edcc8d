import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { Alert } from '@/domain/alerts/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { watchQuery } from '../firebase/documents';

export const createAlertsService = ({ db, callFunction }: Backend) => ({
  /** Emits the newest `maxCount` alerts of `userId`, newest first. */
  watchAlerts: (userId: string, maxCount: number, observer: Observer<Alert[]>) =>
    watchQuery(
      query(
        collection(db, 'alerts'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
      observer,
    ),

  markRead: (createdUntilMs: number) => callFunction('markAlertsRead', { createdUntilMs }),
});
