import { type Firestore, serverTimestamp } from 'firebase/firestore';
import type { Conversation } from '@/domain/chat/types';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { isOnSale } from '@/domain/listings/visibility';
import { buildOffer, buildOfferMessage } from '@/domain/offers/buildOffer';
import { getOfferStatus } from '@/domain/offers/expiry';
import { OFFER_RATE_LIMIT } from '@/domain/offers/limits';
import { findAmountError, type OfferTerms } from '@/domain/offers/offerTerms';
import type { Offer } from '@/domain/offers/types';
import { addMessageWrites } from '../chat/chatDocuments';
import { readContactError } from '../chat/readContactError';
import { readQuery } from '../firebase/documents';
import { commitRateLimitedBatch, readRateLimitError } from '../firebase/quota';
import { readListing } from '../listings/listingDocuments';
import { getOfferRef, queryOffers } from './offerDocuments';

async function readLatestOffer(db: Firestore, conversation: Conversation) {
  const [offer] = await readQuery<Offer>(queryOffers(db, conversation, 1));
  return offer && { ...offer, status: getOfferStatus(offer, new Date()) };
}

function findOpenOfferError(latestOffer: Offer | undefined) {
  if (latestOffer?.status === 'pending') return new AppError('offers.errors.alreadyPending');
  return latestOffer?.status === 'accepted' ? new AppError('offers.errors.alreadyAgreed') : null;
}

async function readListingError(db: Firestore, listingId: string, amountIls: number) {
  const listing = await readListing(db, listingId);
  if (!listing || !isOnSale(listing)) return new AppError('offers.errors.notOnSale');
  return findAmountError(amountIls, listing.priceIls);
}

async function commitOffer(db: Firestore, conversation: Conversation, terms: OfferTerms) {
  const previousOffer = await readLatestOffer(db, conversation);
  const offer = buildOffer({
    ...conversation,
    conversationId: conversation.id,
    sequence: (previousOffer?.sequence ?? 0) + 1,
    madeBy: 'buyer',
    isCounter: false,
    amountIls: terms.amountIls,
  });
  const { id, ...fields } = offer;
  await commitRateLimitedBatch(db, {
    userId: conversation.buyerId,
    limit: OFFER_RATE_LIMIT,
    usedFor: id,
    addWrites(batch) {
      batch.set(getOfferRef(db, id), { ...fields, createdAt: serverTimestamp() });
      addMessageWrites(db, batch, conversation, buildOfferMessage(offer, terms.note));
    },
  });
}

/**
 * Writes the buyer's offer and its message. Succeeds without effect if their offer of the same
 * amount is already pending, so a retry is safe. Rejects with the specific cause of a denial.
 */
export async function makeOffer(
  db: Firestore,
  conversation: Conversation,
  terms: OfferTerms,
): Promise<void> {
  try {
    await commitOffer(db, conversation, terms);
  } catch (error) {
    if (!hasErrorCode(error, 'common.errors.forbidden')) throw error;
    const latestOffer = await readLatestOffer(db, conversation);
    const isOwnPendingOffer = latestOffer?.status === 'pending' && latestOffer.madeBy === 'buyer';
    if (isOwnPendingOffer && latestOffer.amountIls === terms.amountIls) return;
    throw (
      (await readContactError(db, conversation, conversation.buyerId)) ??
      (await readListingError(db, conversation.listingId, terms.amountIls)) ??
      findOpenOfferError(latestOffer) ??
      (await readRateLimitError(db, conversation.buyerId, OFFER_RATE_LIMIT)) ??
      error
    );
  }
}
