import { join } from 'node:path';
import type { Purchase } from '@/domain/promotion/BillingService';
import { generateId } from '../seed/generateId';
import { openJsonLog } from '../server/openJsonLog';
import type { StackConfig } from '../stack/stackConfig';

/** `interrupt` charges the buyer but fails the response, like an app closed during payment. */
export const OUTCOMES = ['succeed', 'cancel', 'fail', 'pending', 'interrupt'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Receipt extends Omit<Purchase, 'state'> {
  buyerId: string;
  state: Purchase['state'] | 'finished' | 'declined';
}

/** A null `buyerId` sets the default for buyers without a setting of their own. */
interface OutcomeSetting {
  buyerId: string | null;
  outcome: Outcome;
}

/** The persistent state of the local app store. */
export function createBillingLedger({ dataDir }: StackConfig) {
  const receiptLog = openJsonLog<Receipt>(join(dataDir, 'receipts.jsonl'));
  const outcomeLog = openJsonLog<OutcomeSetting>(join(dataDir, 'billing-outcomes.jsonl'));

  const findReceipt = (receiptId: string) =>
    receiptLog.readEntries().findLast((receipt) => receipt.receiptId === receiptId);
  const findOutcome = (buyerId: string | null) =>
    outcomeLog.readEntries().findLast((setting) => setting.buyerId === buyerId)?.outcome;

  return {
    findReceipt,

    /** Returns the latest state of each receipt, oldest purchase first. */
    listReceipts: (): Receipt[] => [
      ...new Map(receiptLog.readEntries().map((receipt) => [receipt.receiptId, receipt])).values(),
    ],

    addReceipt(fields: Omit<Receipt, 'receiptId'>): Receipt {
      const receipt = { ...fields, receiptId: generateId() };
      receiptLog.appendEntry(receipt);
      return receipt;
    },

    /** Does nothing unless the receipt is in state `from`. */
    transitionReceipt(receiptId: string, from: Receipt['state'], to: Receipt['state']) {
      const receipt = findReceipt(receiptId);
      if (receipt?.state === from) receiptLog.appendEntry({ ...receipt, state: to });
    },

    getOutcome: (buyerId: string | null): Outcome =>
      findOutcome(buyerId) ?? findOutcome(null) ?? 'succeed',

    setOutcome: (buyerId: string | null, outcome: Outcome) =>
      outcomeLog.appendEntry({ buyerId, outcome }),
  };
}
