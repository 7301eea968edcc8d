import { buildConversationHeader, getConversationPath } from '@/domain/chat/conversation';
import type { TestBackend } from './TestBackend';

/** Creates a buyer, and a seller with a listing at 45,000. The conversation is not stored. */
export async function createChatFixture(backend: TestBackend) {
  const [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  const listing = await backend.createListing(seller, { priceIls: 45_000 });
  const conversation = buildConversationHeader(listing, buyer.id);
  return { buyer, seller, listing, conversation, path: getConversationPath(conversation.id) };
}
