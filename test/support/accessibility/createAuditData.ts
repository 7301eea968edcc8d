import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { addSales } from '@/dev/seed/addSales';
import { addSavedSearch, addSavedWatch } from '@/dev/seed/addSaved';
import { alertPriceDrops } from '@/functions/src/alerts/alertPriceDrops';
import { generateReference } from '../browser';
import { fileReport, toListingTarget } from '../moderation';
import { sellListing } from '../sales';
import { SUBMARINER } from '../samples';
import type { TestBackend } from '../TestBackend';

export type AuditData = Awaited<ReturnType<typeof createAuditData>>;

/** Creates `user`, who buys, sells and moderates, so that every screen has content. */
export async function createAuditData(backend: TestBackend) {
  const { server } = backend;
  const [user, seller, blockedUser] = await Promise.all([
    backend.createUser({ role: 'moderator' }),
    backend.createUser(),
    backend.createUser(),
  ]);
  const reference = generateReference();
  const watch = { ...SUBMARINER, brand: 'Sinn', model: `Pilot ${reference}`, reference };
  const photoUrls = [await backend.uploadPhoto(seller), await backend.uploadPhoto(seller)];
  const listing = await backend.createListing(seller, { ...watch, photoUrls });
  const ownListing = await backend.createListing(user, watch);

  const conversation = await addConversation(server, listing, user.id);
  await addMessage(server, conversation, user.id, 'Is it still available?');
  await addMessage(server, conversation, seller.id, 'Yes. Send a deposit first.');
  await addOffer(server, conversation, 42_000);

  const soldAt = server.now();
  await Promise.all([
    addSales(
      server,
      [41_000, 43_000, 44_000, 46_000, 47_000].map((priceIls) => ({ ...watch, priceIls, soldAt })),
    ),
    sellListing(backend, seller, 44_000, watch),
    addSavedWatch(server, user.id, { ...listing, priceIls: 49_000 }),
    addSavedSearch(server, user.id, { query: watch.model }),
    addBlock(server, user.id, blockedUser.id),
    fileReport(backend, blockedUser, toListingTarget(listing)),
  ]);
  await alertPriceDrops(server, listing);
  return { user, seller, reference, listing, ownListing, conversation };
}
