import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, getDocs, serverTimestamp, updateDoc } from 'firebase/firestore';
import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { buildConversationHeader } from '@/domain/chat/conversation';
import { buildOffer, buildOfferMessage } from '@/domain/offers/buildOffer';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import { OFFER_LIMITS, OFFER_RATE_LIMIT } from '@/domain/offers/limits';
import { addMessageWrites } from '@/services/chat/chatDocuments';
import { commitRateLimitedBatch } from '@/services/firebase/quota';
import { makeOffer } from '@/services/offers/makeOffer';
import { getOfferRef, queryOffers, withdrawOffer } from '@/services/offers/offerDocuments';
import { createChatFixture } from '../support/createChatFixture';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const FORBIDDEN = { code: 'common.errors.forbidden' };
const CLOSED = { code: 'offers.errors.closed' };

const backend = setUpIsolatedBackend();
let buyer, seller, listing, conversation;

beforeEach(async () => {
  ({ buyer, seller, listing, conversation } = await createChatFixture(backend));
});

const makeBuyerOffer = (amountIls, note = null) =>
  makeOffer(backend.getClient(buyer), conversation, { amountIls, note });

async function seedOffer(overrides = {}) {
  await addConversation(backend.server, listing, buyer.id);
  return addOffer(backend.server, conversation, 40_000, overrides);
}

/** Writes the buyer's offer like `makeOffer`, with `overrides` applied to the offer document. */
function writeRawOffer({ sequence = 1, hasMessage = true, ...overrides }) {
  const db = backend.getClient(buyer);
  const offer = buildOffer({
    ...conversation,
    conversationId: conversation.id,
    sequence,
    madeBy: 'buyer',
    isCounter: false,
    amountIls: 40_000,
  });
  const { id, ...fields } = offer;
  return commitRateLimitedBatch(db, {
    userId: buyer.id,
    limit: OFFER_RATE_LIMIT,
    usedFor: id,
    addWrites(batch) {
      batch.set(getOfferRef(db, id), { ...fields, createdAt: serverTimestamp(), ...overrides });
      if (hasMessage) addMessageWrites(db, batch, conversation, buildOfferMessage(offer, null));
    },
  });
}

describe('making an offer', () => {
  test.each([1, 45_000])('an amount of %d on a 45,000 listing is allowed', async (amountIls) => {
    await makeBuyerOffer(amountIls);
    expect(await backend.readCollection('offers')).toMatchObject([
      { amountIls, status: 'pending' },
    ]);
  });

  test.each([
    [45_001, 'offers.errors.overPrice'],
    [0, 'common.errors.price.negative'],
    [100.5, 'common.errors.forbidden'],
  ])('an amount of %d is denied with %s', async (amountIls, code) => {
    await expect(makeBuyerOffer(amountIls)).rejects.toMatchObject({ code });
  });

  test('a note of the maximum length is stored in the message', async () => {
    const note = 'ש'.repeat(OFFER_LIMITS.noteLength);
    await makeBuyerOffer(40_000, note);
    expect(await backend.readCollection(`conversations/${conversation.id}/messages`)).toMatchObject(
      [{ kind: 'offer', text: note }],
    );
  });

  test('a note over the limit is denied', async () => {
    const note = 'a'.repeat(OFFER_LIMITS.noteLength + 1);
    await expect(makeBuyerOffer(40_000, note)).rejects.toMatchObject(FORBIDDEN);
  });

  test('an offer without overrides is allowed', async () => {
    await assertSucceeds(writeRawOffer({}));
  });

  test.each([
    { status: 'accepted' },
    { madeBy: 'seller' },
    { sellerId: 'other' },
    { createdAt: new Date(0) },
    { expiresAt: new Date('2100-01-01') },
    { isProcessed: true },
    { sequence: 2 },
    { sequence: 0 },
    { hasMessage: false },
  ])('an offer with %j is denied', async (overrides) => {
    await expect(writeRawOffer(overrides)).rejects.toMatchObject(FORBIDDEN);
  });

  test('the seller cannot offer on their own listing', async () => {
    const ownConversation = buildConversationHeader(listing, seller.id);
    const terms = { amountIls: 40_000, note: null };
    await expect(
      makeOffer(backend.getClient(seller), ownConversation, terms),
    ).rejects.toMatchObject(FORBIDDEN);
  });

  test('a paused listing takes no new offer', async () => {
    await seedOffer({ status: 'declined' });
    await backend.db.doc(`listings/${listing.id}`).update({ status: 'paused' });
    await expect(makeBuyerOffer(41_000)).rejects.toMatchObject({ code: 'offers.errors.notOnSale' });
  });

  test('a blocked buyer cannot offer', async () => {
    await seedOffer({ status: 'declined' });
    await addBlock(backend.server, seller.id, buyer.id);
    await expect(makeBuyerOffer(41_000)).rejects.toMatchObject({
      code: 'chat.errors.blockedByCounterpart',
    });
  });

  test('the offer after the rate limit is denied', async () => {
    const quota = { count: OFFER_RATE_LIMIT.max - 1, windowStart: new Date() };
    await backend.db.doc(`users/${buyer.id}/quotas/offers`).set(quota);
    await makeBuyerOffer(40_000);
    conversation = buildConversationHeader(await backend.createListing(seller), buyer.id);
    await expect(makeBuyerOffer(40_000)).rejects.toMatchObject({ code: 'offers.errors.rateLimit' });
  });
});

describe('one open offer per buyer and listing', () => {
  test('two concurrent offers leave one pending', async () => {
    const results = await Promise.allSettled([makeBuyerOffer(40_000), makeBuyerOffer(41_000)]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'offers.errors.alreadyPending',
    ]);
    expect(await backend.readCollection('offers')).toMatchObject([{ status: 'pending' }]);
  });

  test('a retry after a lost reply succeeds without a second offer', async () => {
    await makeBuyerOffer(40_000);
    await makeBuyerOffer(40_000);
    expect(await backend.readCollection('offers')).toHaveLength(1);
  });

  test.each([
    [{ madeBy: 'seller' }, 'offers.errors.alreadyPending'],
    [{ status: 'accepted' }, 'offers.errors.alreadyAgreed'],
  ])('an offer after one with %j is denied', async (overrides, code) => {
    await seedOffer(overrides);
    await expect(makeBuyerOffer(41_000)).rejects.toMatchObject({ code });
  });

  test.each([{ status: 'declined' }, { status: 'withdrawn' }, { expiresAt: new Date(0) }])(
    'an offer after one with %j is allowed',
    async (overrides) => {
      await seedOffer(overrides);
      await makeBuyerOffer(41_000);
      expect(await backend.readDocument(`offers/${conversation.id}_2`)).toMatchObject({
        amountIls: 41_000,
      });
    },
  );
});

describe('an existing offer', () => {
  test('both parties can get it', async () => {
    const { id } = await seedOffer();
    for (const user of [buyer, seller])
      await assertSucceeds(getDoc(getOfferRef(backend.getClient(user), id)));
  });

  test('a third party cannot read it', async () => {
    const { id } = await seedOffer();
    const db = backend.getClient(await backend.createUser());
    await assertFails(getDoc(getOfferRef(db, id)));
    await assertFails(getDocs(queryOffers(db, conversation, 10)));
  });

  test.each(['buyer', 'seller'])('the %s can withdraw their own offer', async (madeBy) => {
    const offer = await seedOffer({ madeBy });
    await withdrawOffer(backend.getClient({ buyer, seller }[madeBy]), offer);
    expect(await backend.readDocument(`offers/${offer.id}`)).toMatchObject({ status: 'withdrawn' });
  });

  test('the recipient cannot withdraw it', async () => {
    await expect(withdrawOffer(backend.getClient(seller), await seedOffer())).rejects.toMatchObject(
      CLOSED,
    );
  });

  test('it cannot be withdrawn once accepted', async () => {
    const offer = await seedOffer({ status: 'accepted' });
    await expect(withdrawOffer(backend.getClient(buyer), offer)).rejects.toMatchObject(CLOSED);
  });

  test.each(['buyer', 'seller'])('the %s cannot write an acceptance directly', async (party) => {
    const ref = getOfferRef(backend.getClient({ buyer, seller }[party]), (await seedOffer()).id);
    await assertFails(updateDoc(ref, buildTransitionUpdate('accept', party)));
  });

  test('its author cannot edit it', async () => {
    const ref = getOfferRef(backend.getClient(buyer), (await seedOffer()).id);
    await assertFails(updateDoc(ref, { amountIls: 1 }));
  });

  test('its author cannot delete it', async () => {
    const ref = getOfferRef(backend.getClient(buyer), (await seedOffer()).id);
    await assertFails(deleteDoc(ref));
  });
});
