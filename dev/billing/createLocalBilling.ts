import { AppError } from '@/domain/errors/AppError';
import type { BillingService } from '@/domain/promotion/BillingService';
import type { ErrorCode } from '@/locales/types';
import type { LocalAdapterContext } from '../LocalAdapterContext';

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  402: 'promotion.errors.paymentFailed',
  409: 'promotion.errors.cancelled',
};

export function createLocalBilling({ serverUrl, userId }: LocalAdapterContext): BillingService {
  async function sendRequest(path: string, options?: RequestInit) {
    const response = await fetch(`${serverUrl}/billing${path}`, options).catch((cause) => {
      throw new AppError('promotion.errors.storeUnreachable', {}, { cause });
    });
    if (response.ok) return response;
    throw new AppError(
      ERROR_CODES_BY_STATUS[response.status] ?? 'promotion.errors.storeUnreachable',
    );
  }

  function getPurchasesPath() {
    const buyerId = userId();
    if (!buyerId) throw new AppError('common.errors.signedOut');
    return `/buyers/${buyerId}/purchases`;
  }

  return {
    getTiers: async () => (await sendRequest('/tiers')).json(),
    async purchase(listingId, tier) {
      const response = await sendRequest(getPurchasesPath(), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ listingId, tier }),
      });
      return response.json();
    },
    getUnfinishedPurchases: async () => (await sendRequest(getPurchasesPath())).json(),
    async finishPurchase(receiptId) {
      await sendRequest(`${getPurchasesPath()}/${receiptId}`, { method: 'DELETE' });
    },
  };
}
