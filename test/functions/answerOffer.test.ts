import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { after, HOUR } from '@/domain/time/durations';
import { callables } from '@/functions/src/registry';
import { createChatFixture } from '../support/createChatFixture';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let buyer, seller, listing, conversation, offer;

beforeEach(async () => {
  ({ buyer, seller, listing } = await createChatFixture(backend));
  conversation = await addConversation(backend.server, listing, buyer.id);
  offer = await addOffer(backend.server, conversation, 40_000);
});

const answerOffer = (user, action, offerId = offer.id) =>
  backend.callFunction(user, 'answerOffer', { offerId, action });

const counterOffer = (user, amountIls, offerId = offer.id) =>
  backend.callFunction(user, 'answerOffer', { offerId, action: 'counter', amountIls, note: null });

const readOffer = (id = offer.id) => backend.readDocument(`offers/${id}`);
const readListing = () => backend.readDocument(`listings/${listing.id}`);
const updateListing = (changes) => backend.db.doc(`listings/${listing.id}`).update(changes);

async function addCompetingOffer() {
  const otherBuyer = await backend.createUser();
  return addOffer(
    backend.server,
    await addConversation(backend.server, listing, otherBuyer.id),
    41_000,
  );
}

describe('accept', () => {
  test('records the deal on a listing that stays active', async () => {
    await answerOffer(seller, 'accept');
    expect(await readOffer()).toMatchObject({ status: 'accepted' });
    expect(await readListing()).toMatchObject({ status: 'active', hasDeal: true });
  });

  test('does not name the buyer in the public listing', async () => {
    await answerOffer(seller, 'accept');
    expect(JSON.stringify(await readListing())).not.toContain(buyer.id);
  });

  test('declines the other pending offers', async () => {
    const competingOffer = await addCompetingOffer();
    await answerOffer(seller, 'accept');
    expect(await readOffer(competingOffer.id)).toMatchObject({ status: 'declined' });
  });

  test('two concurrent acceptances leave one winner', async () => {
    const offerIds = [offer.id, (await addCompetingOffer()).id];
    await Promise.allSettled(offerIds.map((id) => answerOffer(seller, 'accept', id)));
    const offers = await backend.readCollection('offers');
    expect(offers.map(({ status }) => status).sort()).toEqual(['accepted', 'declined']);
  });

  test('a repeated call changes nothing', async () => {
    await answerOffer(seller, 'accept');
    const expectedListing = await readListing();
    await answerOffer(seller, 'accept');
    expect(await readListing()).toEqual(expectedListing);
  });

  test('an offer made during a deal cannot be accepted', async () => {
    await answerOffer(seller, 'accept');
    const laterOffer = await addCompetingOffer();
    await expect(answerOffer(seller, 'accept', laterOffer.id)).rejects.toMatchObject({
      code: 'offers.errors.otherDeal',
    });
  });

  test('the author cannot accept their own offer', async () => {
    await expect(answerOffer(buyer, 'accept')).rejects.toMatchObject({
      code: 'common.errors.forbidden',
    });
  });

  test('a third party cannot accept', async () => {
    await expect(answerOffer(await backend.createUser(), 'accept')).rejects.toMatchObject({
      code: 'common.errors.notFound',
    });
  });

  test('succeeds while the listing is paused', async () => {
    await updateListing({ status: 'paused' });
    await answerOffer(seller, 'accept');
    expect(await readListing()).toMatchObject({ status: 'paused', hasDeal: true });
  });

  test.each([
    ['72 hours', () => backend.setTime(after(offer.createdAt, 72 * HOUR)), 'expired'],
    ['a price cut below the offer', () => updateListing({ priceIls: 39_999 }), 'expired'],
    ['a sale', () => updateListing({ status: 'sold' }), 'closed'],
    ['a removal', () => updateListing({ status: 'removed' }), 'closed'],
    ['a failed edit', () => updateListing({ status: 'rejected' }), 'notOnSale'],
    ['a block', () => addBlock(backend.server, buyer.id, seller.id), 'closed'],
    [
      "the buyer's suspension",
      () => backend.db.doc(`users/${buyer.id}`).update({ suspended: true }),
      'closed',
    ],
    ["the buyer's deletion", () => backend.db.doc(`users/${buyer.id}`).delete(), 'closed'],
  ])(
    'fails after %s, before any trigger or job has run',
    async (_description, applyChange, error) => {
      await applyChange();
      await expect(answerOffer(seller, 'accept')).rejects.toMatchObject({
        code: `offers.errors.${error}`,
      });
    },
  );
});

describe('counter', () => {
  test('declines the offer and opens one from the other side for 72 hours', async () => {
    backend.advanceTime(10 * HOUR);
    await counterOffer(seller, 43_000);
    expect(await backend.readCollection('offers')).toMatchObject([
      { madeBy: 'buyer', status: 'declined' },
      {
        madeBy: 'seller',
        status: 'pending',
        amountIls: 43_000,
        expiresAt: after(backend.server.now(), 72 * HOUR),
      },
    ]);
  });

  test('the buyer can counter a counteroffer', async () => {
    await counterOffer(seller, 43_000);
    await counterOffer(buyer, 42_000, `${conversation.id}_2`);
    expect(await readOffer(`${conversation.id}_3`)).toMatchObject({
      madeBy: 'buyer',
      status: 'pending',
    });
  });

  test('the seller cannot accept their own counteroffer', async () => {
    await counterOffer(seller, 43_000);
    await expect(answerOffer(seller, 'accept', `${conversation.id}_2`)).rejects.toMatchObject({
      code: 'common.errors.forbidden',
    });
  });

  test('a repeated call makes one counteroffer', async () => {
    await counterOffer(seller, 43_000);
    await counterOffer(seller, 43_000);
    expect(await backend.readCollection('offers')).toHaveLength(2);
  });

  test('a second counteroffer of another amount fails', async () => {
    await counterOffer(seller, 43_000);
    await expect(counterOffer(seller, 42_000)).rejects.toMatchObject({
      code: 'offers.errors.closed',
    });
  });

  test('fails if the caller is suspended after authorization', async () => {
    await backend.db.doc(`users/${seller.id}`).update({ suspended: true });
    const input = { offerId: offer.id, action: 'counter', amountIls: 43_000, note: null };
    await expect(callables.answerOffer.run(backend.server, seller, input)).rejects.toMatchObject({
      code: 'offers.errors.closed',
    });
  });

  test('fails above the asking price', async () => {
    await expect(counterOffer(seller, 45_001)).rejects.toMatchObject({
      code: 'offers.errors.overPrice',
    });
  });

  test('fails while the listing is paused', async () => {
    await updateListing({ status: 'paused' });
    await expect(counterOffer(seller, 43_000)).rejects.toMatchObject({
      code: 'offers.errors.notOnSale',
    });
  });

  test('the conversation shows the counteroffer, whatever the event order', async () => {
    await counterOffer(seller, 43_000);
    await backend.deliverTriggers(duplicateAndReverse);
    const { latestOffer } = await backend.readDocument(`conversations/${conversation.id}`);
    expect(latestOffer).toMatchObject({ amountIls: 43_000, status: 'pending' });
  });
});

describe('cancelDeal', () => {
  beforeEach(() => answerOffer(seller, 'accept'));

  test.each(['buyer', 'seller'])('the %s can cancel', async (party) => {
    await answerOffer({ buyer, seller }[party], 'cancelDeal');
    expect(await readOffer()).toMatchObject({ status: 'withdrawn', changedBy: party });
    expect(await readListing()).toMatchObject({ hasDeal: false });
  });

  test('alerts the other party', async () => {
    await answerOffer(buyer, 'cancelDeal');
    await backend.deliverTriggers();
    expect(await readAlerts(backend, seller)).toMatchObject([{ event: 'cancelled' }]);
  });

  test.each([
    ['sold', () => undefined],
    ['sold and removed', () => updateListing({ status: 'removed' })],
    ['sold and deleted', () => backend.db.doc(`listings/${listing.id}`).delete()],
  ])('fails once the listing is %s', async (_description, applyChange) => {
    await backend.callFunction(seller, 'markSold', { listingId: listing.id, soldPriceIls: null });
    await applyChange();
    await expect(answerOffer(buyer, 'cancelDeal')).rejects.toMatchObject({
      code: 'offers.errors.sold',
    });
  });
});

test.each([
  ['accepted', () => answerOffer(seller, 'accept')],
  ['declined', () => answerOffer(seller, 'decline')],
  ['countered', () => counterOffer(seller, 43_000)],
])('the buyer is notified once that the offer was %s', async (event, sendAnswer) => {
  await sendAnswer();
  await backend.deliverTriggers(duplicateAndReverse);
  expect(await readAlerts(backend, buyer)).toMatchObject([{ kind: 'offer', event }]);
  expect(await backend.readPushes(buyer)).toHaveLength(1);
  expect(await backend.readDocument(`conversations/${conversation.id}`)).toMatchObject({
    unreadFor: [buyer.id],
  });
});
