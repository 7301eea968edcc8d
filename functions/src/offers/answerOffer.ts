import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getParty, type Party } from '@/domain/chat/parties';
import { AppError } from '@/domain/errors/AppError';
import type { Listing } from '@/domain/listings/types';
import { isOnSale } from '@/domain/listings/visibility';
import type { OfferAnswer } from '@/domain/offers/api';
import { buildOffer, buildOfferMessage } from '@/domain/offers/buildOffer';
import { getExpiryTime } from '@/domain/offers/expiry';
import {
  buildTransitionUpdate,
  findDueTransition,
  getAllowedActions,
} from '@/domain/offers/lifecycle';
import { OFFER_LIMITS } from '@/domain/offers/limits';
import { cleanNote, findAmountError, type OfferTerms } from '@/domain/offers/offerTerms';
import type { Offer } from '@/domain/offers/types';
import { createPairId } from '@/domain/storage/ids';
import { getUsersCollection } from '../account/collections';
import { getMessagesCollection } from '../chat/collections';
import type { Callable } from '../core/area';
import { readDocument, readDocuments } from '../core/documents';
import { documentIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { writeListing } from '../listings/writeListing';
import { hasSale } from '../sales/hasSale';
import { cancelDeal } from './cancelDeal';
import { readOfferContext } from './closeDueOffers';
import { getOffersCollection, queryPendingOffers } from './collections';

/** Bounds the transaction. Any further offers expire, and cannot be accepted during the deal. */
const MAX_DECLINED_OFFER_COUNT = 400;

interface AnswerContext {
  offer: Offer;
  listing: Listing | null;
  party: Party;
}

/** Also reads the caller in `tx`, so a concurrent suspension or deletion cannot miss the answer. */
async function assertPartiesAreActive({ db }: Server, tx: Transaction, offer: Offer) {
  for (const id of [offer.buyerId, offer.sellerId]) {
    const user = await readDocument(getUsersCollection(db).doc(id), tx);
    if (!user || user.suspended) throw new AppError('offers.errors.closed');
  }
}

/** Whether `answer` has already been applied. A counteroffer must also have the same amount. */
async function isRepeatedAnswer(
  { db }: Server,
  tx: Transaction,
  { offer, party }: Pick<AnswerContext, 'offer' | 'party'>,
  answer: OfferAnswer,
) {
  if (offer.transition !== answer.action || offer.changedBy !== party) return false;
  if (answer.action !== 'counter') return true;
  const counterId = createPairId(offer.conversationId, String(offer.sequence + 1));
  const counter = await readDocument(getOffersCollection(db).doc(counterId), tx);
  return counter?.amountIls === answer.amountIls;
}

async function acceptOffer(server: Server, tx: Transaction, context: AnswerContext) {
  const { offer, listing, party } = context;
  await assertPartiesAreActive(server, tx, offer);
  if (listing?.status !== 'active' && listing?.status !== 'paused')
    throw new AppError('offers.errors.notOnSale');
  if (listing.hasDeal) throw new AppError('offers.errors.otherDeal');
  const pendingQuery = queryPendingOffers(server.db).where('listingId', '==', listing.id);
  const pendingOffers = await readDocuments(pendingQuery.limit(MAX_DECLINED_OFFER_COUNT), tx);

  const offers = getOffersCollection(server.db);
  for (const { id } of pendingOffers.filter((other) => other.id !== offer.id))
    tx.update(offers.doc(id), buildTransitionUpdate('acceptOther', null));
  tx.update(offers.doc(offer.id), buildTransitionUpdate('accept', party));
  writeListing(server, tx, listing, { ...listing, hasDeal: true });
}

async function counterOffer(
  server: Server,
  tx: Transaction,
  context: AnswerContext,
  { amountIls, note }: OfferTerms,
) {
  const { offer, listing, party } = context;
  await assertPartiesAreActive(server, tx, offer);
  if (!listing || !isOnSale(listing)) throw new AppError('offers.errors.notOnSale');
  const amountError = findAmountError(amountIls, listing.priceIls);
  if (amountError) throw amountError;

  const sequence = offer.sequence + 1;
  const counter = buildOffer({ ...offer, sequence, madeBy: party, isCounter: true, amountIls });
  const createdAt = server.now();
  const expiresAt = getExpiryTime({ createdAt, expiresAt: null });
  const offers = getOffersCollection(server.db);
  tx.update(offers.doc(offer.id), buildTransitionUpdate('counter', party));
  tx.create(offers.doc(counter.id), { ...counter, createdAt, expiresAt });
  tx.create(getMessagesCollection(server.db, offer.conversationId).doc(counter.id), {
    ...buildOfferMessage(counter, cleanNote(note)),
    // The database clock, which also orders the messages that clients write.
    sentAt: FieldValue.serverTimestamp(),
  });
}

export const answerOffer: Callable<'answerOffer'> = {
  access: 'member',
  input: z.discriminatedUnion('action', [
    z.strictObject({
      offerId: documentIdSchema,
      action: z.enum(['accept', 'decline', 'cancelDeal']),
    }),
    z.strictObject({
      offerId: documentIdSchema,
      action: z.literal('counter'),
      amountIls: z.int(),
      note: z.string().max(OFFER_LIMITS.noteLength).nullable(),
    }),
  ]),
  run: (server, caller, input) =>
    server.db.runTransaction(async (tx) => {
      const ref = getOffersCollection(server.db).doc(input.offerId);
      const offer = await readDocument(ref, tx);
      const party = offer && getParty(offer, caller.id);
      if (!offer || !party) throw new AppError('common.errors.notFound');
      if (await isRepeatedAnswer(server, tx, { offer, party }, input)) return;

      const { listing, isBlocked } = await readOfferContext(server.db, tx, offer);
      const dueTransition = findDueTransition(offer, { listing, isBlocked }, server.now());
      const current = {
        ...offer,
        ...(dueTransition && buildTransitionUpdate(dueTransition, null)),
      };
      if (current.status === 'expired') throw new AppError('offers.errors.expired');
      if (!getAllowedActions(current, party, server.now()).includes(input.action)) {
        const isPending = current.status === 'pending';
        throw new AppError(isPending ? 'common.errors.forbidden' : 'offers.errors.closed');
      }

      const context = { offer, listing, party };
      switch (input.action) {
        case 'accept':
          return acceptOffer(server, tx, context);
        case 'counter':
          return counterOffer(server, tx, context, input);
        case 'cancelDeal':
          if (await hasSale(server.db, tx, offer.listingId))
            throw new AppError('offers.errors.sold');
          return cancelDeal(server, tx, context);
        case 'decline':
          tx.update(ref, buildTransitionUpdate('decline', party));
      }
    }),
};
