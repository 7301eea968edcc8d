import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import { MAX_RECEIPT_ID_LENGTH, RECEIPT_CHECK_RATE_LIMIT } from '@/domain/promotion/limits';
import { assertPromotable, planPromotion } from '@/domain/promotion/planPromotion';
import { type Grant, PAID_TIERS, type Promotion } from '@/domain/promotion/types';
import type { Callable } from '../core/area';
import { computeSha256 } from '../core/computeSha256';
import { readDocument } from '../core/documents';
import { spendApproximateQuota } from '../core/quota';
import { documentIdSchema } from '../core/schemas';
import { readListing } from '../listings/readListing';
import { writeListing } from '../listings/writeListing';
import { getPromotionsCollection } from './collections';

/** A store's `receiptId` can contain characters that a document id cannot. */
const getPromotionId = (receiptId: string) => computeSha256(receiptId);

const toGrant = ({ listingId, tier, expiresAt }: Promotion): Grant => ({
  listingId,
  tier,
  expiresAtMs: expiresAt.getTime(),
});

/** Idempotent per `receiptId`: a repeated call returns the first grant, for any `listingId`. */
export const redeemReceipt: Callable<'redeemReceipt'> = {
  access: 'member',
  input: z.object({
    receiptId: z.string().min(1).max(MAX_RECEIPT_ID_LENGTH),
    listingId: documentIdSchema,
    tier: z.enum(PAID_TIERS),
  }),
  async run(server, caller, { receiptId, listingId, tier }) {
    const { db, receipts } = server;
    if (!receipts) throw new AppError('promotion.errors.unavailable');
    await spendApproximateQuota(server, caller.id, RECEIPT_CHECK_RATE_LIMIT);
    const payment = await receipts.verify(receiptId);
    if (payment?.buyerId !== caller.id || payment.tier !== tier) {
      throw new AppError('promotion.errors.invalidReceipt');
    }

    const promotionRef = getPromotionsCollection(db).doc(getPromotionId(receiptId));
    return db.runTransaction(async (tx) => {
      const existingPromotion = await readDocument(promotionRef, tx);
      if (existingPromotion) return toGrant(existingPromotion);

      const listing = await readListing(db, listingId, tx);
      if (!listing) throw new AppError('promotion.errors.notActive');
      if (listing.sellerId !== caller.id) throw new AppError('promotion.errors.notOwner');
      const now = server.now();
      assertPromotable(listing, tier, now);

      const { expiresAt } = planPromotion(listing, tier, now);
      const promotion: Promotion = {
        id: promotionRef.id,
        listingId,
        sellerId: caller.id,
        tier,
        purchasedAt: now,
        expiresAt,
        receiptId,
      };
      tx.create(promotionRef, promotion);
      writeListing(server, tx, listing, { ...listing, tier, tierExpiresAt: expiresAt });
      return toGrant(promotion);
    });
  },
};
