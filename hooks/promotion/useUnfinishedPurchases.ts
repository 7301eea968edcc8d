import { create } from 'zustand';
import type { Purchase } from '@/domain/promotion/BillingService';
import { useCurrentUserId, useSession } from '../account/useSession';
import type { LazyServices } from '../core/services';

const useStore = create<{ userId?: string; purchases: Purchase[] }>(() => ({ purchases: [] }));

export async function refreshUnfinishedPurchases({ promotion }: LazyServices): Promise<void> {
  const userId = useSession.getState().user?.id;
  useStore.setState({ userId, purchases: await promotion.getUnfinishedPurchases() });
}

/** The current user's purchases that are pending, or paid but not yet granted. */
export function useUnfinishedPurchases(): Purchase[] {
  const currentUserId = useCurrentUserId();
  const { userId, purchases } = useStore();
  return userId === currentUserId ? purchases : [];
}
