import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { addSavedSearch, addSavedWatch } from '@/dev/seed/addSaved';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import type { IsolatedBackend } from './IsolatedBackend';
import { decideReport, fileReport, toListingTarget, toUserTarget } from './moderation';
import { SellerDriver } from './SellerDriver';

/** Creates `user`, who has used every feature, and the other users involved. */
export async function createActiveAccount(backend: IsolatedBackend) {
  const { server } = backend;
  const [user, counterpart, reporter, blockedUser, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  await addSavedSearch(server, user.id, { query: 'rolex' });
  const seller = new SellerDriver(backend, user);
  const listingId = await seller.submitListing({}, 'STOCK-7');
  await backend.deliverTriggers();
  const { listing } = await seller.readListing(listingId);
  const receipt = createBillingLedger(backend.stackConfig).addReceipt({
    buyerId: user.id,
    listingId,
    tier: 'gold',
    state: 'paid',
  });
  await backend.callFunction(user, 'redeemReceipt', receipt);
  await seller.runCommand((await backend.createListing(user)).id, 'delete');

  const sellingChat = await addConversation(server, listing, counterpart.id);
  await addMessage(server, sellingChat, counterpart.id, 'Is it available?');
  await addMessage(server, sellingChat, user.id, 'It is.');
  const receivedOffer = await addOffer(server, sellingChat, 30_000);
  await addSavedWatch(server, counterpart.id, listing);

  const soldListing = await backend.createListing(user);
  const soldChat = await addConversation(server, soldListing, counterpart.id);
  const completedOffer = await addOffer(server, soldChat, 40_000, { status: 'accepted' });
  await backend.callFunction(user, 'markSold', { listingId: soldListing.id, soldPriceIls: 40_000 });

  const counterpartListing = await backend.createListing(counterpart);
  const buyingChat = await addConversation(server, counterpartListing, user.id);
  const sentOffer = await addOffer(server, buyingChat, 31_000);
  await addSavedWatch(server, user.id, counterpartListing);

  await addBlock(server, user.id, blockedUser.id);
  await addBlock(server, reporter.id, user.id);
  await fileReport(backend, user, toUserTarget(blockedUser), { text: 'Sends spam.' });
  const report = await fileReport(backend, reporter, toListingTarget(listing));
  await decideReport(backend, moderator, 'dismiss', report);

  await setEuroRate(server, 4);
  await backend.deliverTriggers();
  await backend.runJobs();
  return {
    user,
    counterpart,
    reporter,
    blockedUser,
    listing,
    counterpartListing,
    sellingChat,
    buyingChat,
    receivedOffer,
    completedOffer,
    sentOffer,
    report,
  };
}
