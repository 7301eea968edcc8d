import type { CallInput } from '@/domain/api/calls';
import { pickContent } from '@/domain/listings/pickContent';
import type { Listing } from '@/domain/listings/types';
import { after, DAY, HOUR, MINUTE } from '@/domain/time/durations';
import { processReview } from '@/functions/src/listings/processReview';
import { addConversation } from '../seed/addConversation';
import { addMessage } from '../seed/addMessage';
import { addPhoto } from '../seed/addPhoto';
import { type Account, addUser } from '../seed/addUser';
import { callAsUser } from '../seed/callAsUser';
import { generateId } from '../seed/generateId';
import type { DemoContext } from './types';

type DemoServer = DemoContext['server'];
type ReportInput = Pick<CallInput<'fileReport'>, 'target' | 'reason' | 'text'> & {
  conversationId?: string;
};

const backdateServer = (server: DemoServer, ageMs: number): DemoServer => ({
  ...server,
  now: () => after(server.now(), -ageMs),
});

const fileReport = (server: DemoServer, reporter: Account, input: ReportInput) =>
  callAsUser(server, reporter, 'fileReport', { id: generateId(), conversationId: null, ...input });

async function seedOverdueCase({ server, dealer }: DemoContext, listing: Listing) {
  await fileReport(backdateServer(server, 26 * HOUR), dealer, {
    target: { type: 'listing', id: listing.id },
    reason: 'wrongPrice',
    text: 'When I came to see it, the seller asked for ₪4,000 more than the listed price.',
  });
}

async function seedUrgentCase({ server, seller, dealer }: DemoContext, listing: Listing) {
  const target = { type: 'listing', id: listing.id } as const;
  await fileReport(backdateServer(server, 21 * HOUR), seller, {
    target,
    reason: 'fake',
    text: 'הכיתוב על הלוח לא תואם את הרפרנס ואת שנת הייצור.',
  });
  await fileReport(backdateServer(server, 5 * HOUR), dealer, {
    target,
    reason: 'fake',
    text: 'The hands are not the ones this reference came with.',
  });
}

async function seedChatCase({ server, dealer }: DemoContext, offender: Account, listing: Listing) {
  const conversation = await addConversation(server, listing, offender.id);
  const messages = [
    { senderId: offender.id, text: "I'll take it today. My courier will collect it." },
    {
      senderId: dealer.id,
      text: 'We hand watches over in the shop, once the payment has cleared.',
    },
    { senderId: offender.id, text: "Send it now or I'll tell everyone that you sell fakes." },
  ];
  for (const [index, { senderId, text }] of messages.entries())
    await addMessage(
      backdateServer(server, 9 * HOUR - index * MINUTE),
      conversation,
      senderId,
      text,
    );
  await fileReport(backdateServer(server, 8 * HOUR), dealer, {
    target: { type: 'user', id: offender.id },
    reason: 'abuse',
    text: 'Threatened the shop when we would not ship before payment.',
    conversationId: conversation.id,
  });
}

async function seedDuplicatePhotoCase(server: DemoServer, offender: Account, original: Listing) {
  const coverPath = server.media.parsePath(original.photoUrls[0] ?? '');
  const coverBytes = coverPath && (await server.media.read(coverPath));
  if (!coverBytes) throw new Error(`Listing ${original.id} has no cover photo.`);
  const id = generateId();
  const content = {
    ...pickContent(original),
    priceIls: Math.round(original.priceIls / 2),
    description: 'Must sell today. Delivery only.',
    photoUrls: [await addPhoto(server.media, offender.id, coverBytes)],
  };
  await callAsUser(server, offender, 'submitListing', { id, content, stockNumber: null });
  await processReview(server, id);
}

export async function seedReports(demo: DemoContext): Promise<void> {
  const { server, dealer, others, listings } = demo;
  const [overdueListing, urgentListing] = listings
    .filter(({ sellerId }) => others.some(({ id }) => id === sellerId))
    .slice(-2);
  const dealerListing = listings.findLast(({ sellerId }) => sellerId === dealer.id);
  if (!overdueListing || !urgentListing || !dealerListing)
    throw new Error('demo.listings must include two listings of `others` and one of `dealer`.');

  const offender = await addUser(backdateServer(server, DAY), {
    displayName: 'Express Watch Deals',
  });
  await seedOverdueCase(demo, overdueListing);
  await seedUrgentCase(demo, urgentListing);
  await seedChatCase(demo, offender, dealerListing);
  await seedDuplicatePhotoCase(server, offender, dealerListing);
}
