import { PAID_TIERS, type PaidTier } from '@/domain/promotion/types';
import { createBillingLedger } from '../billing/createBillingLedger';
import { callAsUser } from '../seed/callAsUser';
import type { DemoContext } from './types';

/** Eight in total, which fills Home's rows at two and at four columns. */
const PROMOTED_REFERENCES: Record<PaidTier, string[]> = {
  diamond: ['126710BLRO', '15500ST.OO.1220ST.01'],
  gold: ['116508', 'Q397846J'],
  silver: ['126610LV', '5711/1R-001', 'WSSA0030', '310.30.42.50.04.001'],
};

async function promoteListing(demo: DemoContext, reference: string, tier: PaidTier) {
  const listing = demo.listings.find((candidate) => candidate.reference === reference);
  const seller = [demo.dealer, demo.seller, ...demo.others].find(
    ({ id }) => id === listing?.sellerId,
  );
  if (!listing || !seller) throw new Error(`No demo listing has reference ${reference}.`);

  const order = { listingId: listing.id, tier };
  const ledger = createBillingLedger(demo.stackConfig);
  const { receiptId } = ledger.addReceipt({ ...order, buyerId: seller.id, state: 'finished' });
  await callAsUser(demo.server, seller, 'redeemReceipt', { ...order, receiptId });
}

export async function seedPromotions(demo: DemoContext): Promise<void> {
  for (const tier of PAID_TIERS) {
    for (const reference of PROMOTED_REFERENCES[tier]) await promoteListing(demo, reference, tier);
  }
}
