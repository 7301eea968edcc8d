import { addBlock } from '@/dev/seed/addBlock';
import { after, HOUR } from '@/domain/time/durations';
import { closeOffersOfUser } from '@/functions/src/offers/closeOffersOfUser';
import { makeOffer } from '@/services/offers/makeOffer';
import { withdrawOffer } from '@/services/offers/offerDocuments';
import { createChatFixture } from '../support/createChatFixture';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let buyer, seller, listing, conversation;

beforeEach(async () => {
  ({ buyer, seller, listing, conversation } = await createChatFixture(backend));
  await makeOffer(backend.getClient(buyer), conversation, { amountIls: 40_000, note: 'Today?' });
});

const readOffer = () => backend.readDocument(`offers/${conversation.id}_1`);
const readConversation = () => backend.readDocument(`conversations/${conversation.id}`);
const getListingRef = () => backend.db.doc(`listings/${listing.id}`);

describe('a new offer', () => {
  test('notifies the seller once', async () => {
    await backend.deliverTriggers(duplicateAndReverse);
    expect(await readAlerts(backend, seller)).toMatchObject([{ event: 'made', amountIls: 40_000 }]);
    expect(await backend.readPushes(seller)).toHaveLength(1);
  });

  test('gets an expiry time 72 hours after its creation', async () => {
    await backend.deliverTriggers();
    const { createdAt, expiresAt } = await readOffer();
    expect(expiresAt).toEqual(after(createdAt, 72 * HOUR));
  });

  test('is processed by the retry job if its event is lost', async () => {
    await backend.runJobs('retryUnprocessedOffers');
    expect((await readConversation()).latestOffer).toMatchObject({ status: 'pending' });
    expect(await readAlerts(backend, seller)).toHaveLength(1);
  });
});

describe('a pending offer', () => {
  beforeEach(() => backend.deliverTriggers());

  const CHANGES = [
    ['declined', 'a sale', () => getListingRef().update({ status: 'sold' })],
    ['declined', 'a removal', () => getListingRef().update({ status: 'removed' })],
    ['declined', 'a deletion', () => getListingRef().delete()],
    ['expired', 'a price cut below it', () => getListingRef().update({ priceIls: 39_999 })],
    ['pending', 'a price cut to its amount', () => getListingRef().update({ priceIls: 40_000 })],
    ['pending', 'a pause', () => getListingRef().update({ status: 'paused' })],
    ['withdrawn', "the seller's block", () => addBlock(backend.server, seller.id, buyer.id)],
    ['withdrawn', "the buyer's block", () => addBlock(backend.server, buyer.id, seller.id)],
  ];

  test.each(CHANGES)('is %s after %s', async (status, _description, applyChange) => {
    await applyChange();
    await backend.deliverTriggers(duplicateAndReverse);
    expect(await readOffer()).toMatchObject({ status });
  });

  test.each(CHANGES)(
    'is %s after %s whose event is lost',
    async (status, _description, applyChange) => {
      await applyChange();
      await backend.runJobs('recheckPendingOffers');
      expect(await readOffer()).toMatchObject({ status });
    },
  );

  test.each([
    ['pending', 72 * HOUR - 1],
    ['expired', 72 * HOUR],
  ])('is %s after the expiry job runs at an age of %d ms', async (status, ageMs) => {
    backend.setTime(after((await readOffer()).createdAt, ageMs));
    await backend.runJobs('expireOffers');
    expect(await readOffer()).toMatchObject({ status });
  });

  test('shows as withdrawn in the inbox after the buyer withdraws it', async () => {
    await withdrawOffer(backend.getClient(buyer), await readOffer());
    await backend.deliverTriggers();
    expect((await readConversation()).latestOffer).toMatchObject({ status: 'withdrawn' });
  });
});

describe('closeOffersOfUser', () => {
  const acceptOffer = () =>
    backend.callFunction(seller, 'answerOffer', {
      offerId: `${conversation.id}_1`,
      action: 'accept',
    });

  test('withdraws an offer that the user made', async () => {
    await closeOffersOfUser(backend.server, buyer.id);
    expect(await readOffer()).toMatchObject({ status: 'withdrawn' });
  });

  test('declines an offer that the user received', async () => {
    await closeOffersOfUser(backend.server, seller.id);
    expect(await readOffer()).toMatchObject({ status: 'declined' });
  });

  test('cancels a deal on an unsold listing', async () => {
    await acceptOffer();
    await closeOffersOfUser(backend.server, buyer.id);
    expect(await readOffer()).toMatchObject({ transition: 'cancelDeal' });
    expect((await getListingRef().get()).get('hasDeal')).toBe(false);
  });

  test.each([
    ['sold', () => undefined],
    ['sold and deleted', () => getListingRef().delete()],
  ])('keeps the deal of a %s listing', async (_description, applyChange) => {
    await acceptOffer();
    await backend.callFunction(seller, 'markSold', { listingId: listing.id, soldPriceIls: null });
    await applyChange();
    await closeOffersOfUser(backend.server, buyer.id);
    expect(await readOffer()).toMatchObject({ status: 'accepted' });
  });

  test('changes nothing on a second call', async () => {
    await closeOffersOfUser(backend.server, seller.id);
    await backend.deliverTriggers();
    const expectedOffer = await readOffer();
    await closeOffersOfUser(backend.server, seller.id);
    expect(await readOffer()).toEqual(expectedOffer);
  });
});
