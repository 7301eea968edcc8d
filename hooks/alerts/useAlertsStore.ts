import { create } from 'zustand';
import type { Alert } from '@/domain/alerts/types';
import type { Loadable } from '../core/useSubscription';

/** Holds the first page of the signed-in user's alerts, newest first. */
export const useAlertsStore = create<{ alerts: Loadable<Alert[]> }>(() => ({
  alerts: { status: 'loading' },
}));
