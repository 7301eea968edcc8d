import type { ReceiptVerifier } from '@/domain/promotion/BillingService';
import type { StackConfig } from '../stack/stackConfig';

export const createReceiptVerifier = (_place: StackConfig): ReceiptVerifier => ({
  verify: async () => null,
});
