import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { addSavedSearch, addSavedWatch } from '@/dev/seed/addSaved';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';
import type { IsolatedBackend } from '../../support/IsolatedBackend';
import { decideCase, fileReport, toListingTarget, toUserTarget } from '../../support/moderation';
import { sellListing } from '../../support/sales';
import { addOwnerReceipt } from './calls';

/** Returns the owner's active listing, which goes through the safety check. */
async function seedOwnerListings(backend: IsolatedBackend, owner) {
  const content = await backend.buildListingContent(owner);
  await backend.callFunction(owner, 'submitListing', { id: 'active', content, stockNumber: 'S7' });
  await backend.deliverTriggers();
  await backend.callFunction(owner, 'redeemReceipt', addOwnerReceipt(backend));
  await backend.createListing(owner, { id: 'paused', status: 'paused', photoUrls: [] });
  await backend.createListing(owner, { id: 'hidden', hidden: true, photoUrls: [] });
  await sellListing(backend, owner, 40_000, { id: 'sold' });
  await backend.createListing(owner, { id: 'deleted', photoUrls: [] });
  await backend.callFunction(owner, 'runListingCommand', { id: 'deleted', command: 'delete' });
  return backend.readDocument('listings/active');
}

async function seedConversation({ server }: IsolatedBackend, listing, buyerId: string) {
  const conversation = await addConversation(server, listing, buyerId, { unreadFor: ['owner'] });
  await addMessage(server, conversation, 'owner', 'Hello', { id: 'first' });
  await addOffer(server, conversation, 40_000);
}

/** Writes the documents that `DOCUMENT_ACCESS` names. */
export async function seedAccessData(backend: IsolatedBackend): Promise<void> {
  const { server } = backend;
  const [moderator, owner, party] = await Promise.all([
    backend.createUser({ id: 'moderator', role: 'moderator' }),
    ...['owner', 'party', 'stranger', 'spammer'].map((id) => backend.createUser({ id })),
  ]);
  await addSavedSearch(server, 'owner', { id: 'owner_divers', query: 'Submariner' });
  const ownerListing = await seedOwnerListings(backend, owner);
  const partyListing = await backend.createListing(party, { id: 'partyListing', photoUrls: [] });
  await addSavedWatch(server, 'owner', partyListing);
  await seedConversation(backend, partyListing, 'owner');
  await seedConversation(backend, ownerListing, 'party');
  await backend.db
    .doc('users/owner/quotas/messages')
    .set({ count: 1, windowStart: server.now(), usedAt: server.now(), usedFor: 'any' });

  await addBlock(server, 'owner', 'spammer');
  await addBlock(server, 'spammer', 'owner');
  await fileReport(backend, owner, toUserTarget(party), { id: 'aboutParty' });
  await fileReport(backend, owner, toUserTarget(moderator), { id: 'aboutModerator' });
  const target = toListingTarget(await backend.createListing(party, { photoUrls: [] }));
  await decideCase(backend, moderator, 'removeListing', target, { id: 'removal' });

  const content = { kind: 'accountRestored' } as const;
  await sendAlert(server, { id: 'restored', userId: 'owner', content });
  await requestAccountDeletion(server, 'formerUser');
  await setEuroRate(server, 4);
  await backend.deliverTriggers();
  await backend.runJobs('foldCatalogue', 'retryMissedAlerts', 'recordDatabaseFormat');
}
