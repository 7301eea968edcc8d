import type { ReceiptVerifier } from '@/domain/promotion/BillingService';
import type { StackConfig } from '../stack/stackConfig';
import { createBillingLedger } from './createBillingLedger';

export function createReceiptVerifier(stackConfig: StackConfig): ReceiptVerifier {
  const ledger = createBillingLedger(stackConfig);
  return {
    async verify(receiptId) {
      const receipt = ledger.findReceipt(receiptId);
      const isPaid = receipt?.state === 'paid' || receipt?.state === 'finished';
      return isPaid ? { buyerId: receipt.buyerId, tier: receipt.tier } : null;
    },
  };
}
