import { getDocs } from 'firebase/firestore';
import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { generateId } from '@/dev/seed/generateId';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import { queryInbox, queryUnreadConversations } from '@/services/chat/chatDocuments';
import { sendMessage } from '@/services/chat/sendMessage';
import { makeOffer } from '@/services/offers/makeOffer';
import { createChatFixture } from '../support/createChatFixture';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let buyer, seller, listing, conversation;

beforeEach(async () => {
  ({ buyer, seller, listing, conversation } = await createChatFixture(backend));
});

const sendText = (sender, text, id = generateId()) =>
  sendMessage(backend.getClient(sender), { id, conversation, senderId: sender.id, text });

const readConversation = () => backend.readDocument(`conversations/${conversation.id}`);

const readIds = async (query) => (await getDocs(query)).docs.map(({ id }) => id);

const readUnreadIds = (user) => readIds(queryUnreadConversations(backend.getClient(user), user.id));

const markRead = (user) =>
  backend.callFunction(user, 'markConversationRead', { conversationId: conversation.id });

describe('a new message', () => {
  test('marks the conversation unread for the recipient only', async () => {
    await sendText(buyer, 'Hello');
    await backend.deliverTriggers();
    expect(await readUnreadIds(seller)).toEqual([conversation.id]);
    expect(await readUnreadIds(buyer)).toEqual([]);
  });

  test('is pushed once, even if its event is duplicated', async () => {
    await sendText(buyer, 'Hello');
    await backend.deliverTriggers(duplicateAndReverse);
    expect(await backend.readPushes(seller)).toMatchObject([
      {
        title: expect.stringContaining(buyer.displayName),
        body: 'Hello',
        data: { path: `/inbox/${conversation.id}` },
      },
    ]);
  });

  test('stays the last message when an older one is processed after it', async () => {
    await sendText(buyer, 'Older', 'a');
    await sendText(buyer, 'Newer', 'b');
    await backend.deliverTriggers(duplicateAndReverse);
    const { lastMessage, lastMessageAt } = await readConversation();
    expect(lastMessage).toMatchObject({ text: 'Newer', sentAt: lastMessageAt });
  });

  test('is shortened to whole characters in the preview', async () => {
    await sendText(buyer, '😀'.repeat(500));
    await backend.deliverTriggers();
    expect((await readConversation()).lastMessage.text).toBe(
      `${'😀'.repeat(CHAT_LIMITS.previewLength)}…`,
    );
  });

  test('is processed by the retry job if its event is lost', async () => {
    await sendText(buyer, 'Hello');
    await backend.runJobs('retryUnprocessedMessages', 'retryUnprocessedMessages');
    expect(await readUnreadIds(seller)).toEqual([conversation.id]);
    expect(await backend.readPushes(seller)).toHaveLength(1);
  });

  test('does not notify a recipient who has blocked the sender in the meantime', async () => {
    await sendText(buyer, 'Hello');
    await addBlock(backend.server, seller.id, buyer.id);
    await backend.runJobs('retryUnprocessedMessages');
    expect(await readUnreadIds(seller)).toEqual([]);
    expect(await backend.readPushes(seller)).toEqual([]);
  });
});

describe('a conversation that is unread for both parties', () => {
  beforeEach(() =>
    addConversation(backend.server, listing, buyer.id, { unreadFor: [buyer.id, seller.id] }),
  );

  test("marking it read clears only the caller's flag", async () => {
    await markRead(seller);
    expect((await readConversation()).unreadFor).toEqual([buyer.id]);
  });

  test.each([
    ['the listing is deleted', () => backend.db.doc(`listings/${listing.id}`).delete()],
    ['the seller is deleted', () => backend.db.doc(`users/${seller.id}`).delete()],
    ['a block whose event is lost', () => addBlock(backend.server, seller.id, buyer.id)],
  ])('it can be marked read after %s', async (_description, applyChange) => {
    await applyChange();
    await markRead(buyer);
    expect(await readUnreadIds(buyer)).toEqual([]);
  });

  test.each([
    ['its trigger', () => backend.deliverTriggers()],
    ['the retry job', () => backend.runJobs('retryMissedBlocks')],
  ])('a block clears both flags through %s', async (_description, processBlock) => {
    await addBlock(backend.server, seller.id, buyer.id);
    await processBlock();
    expect((await readConversation()).unreadFor).toEqual([]);
  });

  test('a third party cannot mark it read', async () => {
    await expect(markRead(await backend.createUser())).rejects.toMatchObject({
      code: 'common.errors.notFound',
    });
  });
});

describe('the inbox query', () => {
  let ids;

  beforeEach(async () => {
    const { server } = backend;
    const selling = await addConversation(server, listing, buyer.id);
    const buying = await addConversation(server, await backend.createListing(buyer), seller.id);
    await addOffer(server, selling, 40_000);
    await addMessage(server, buying, seller.id, 'Hello');
    ids = { selling: selling.id, buying: buying.id };
  });

  test.each([
    ['all', ['buying', 'selling']],
    ['buying', ['buying']],
    ['selling', ['selling']],
    ['offers', ['selling']],
  ])('with filter %s returns %j', async (filter, expectedKeys) => {
    const query = queryInbox(backend.getClient(seller), seller.id, filter, 10);
    expect(await readIds(query)).toEqual(expectedKeys.map((key) => ids[key]));
  });

  test('returns only the most recent conversations up to its limit', async () => {
    expect(await readIds(queryInbox(backend.getClient(seller), seller.id, 'all', 1))).toEqual([
      ids.buying,
    ]);
  });
});

test("no chat document or push contains a party's email", async () => {
  await sendText(buyer, 'Hello');
  await sendText(seller, 'Hi');
  await makeOffer(backend.getClient(buyer), conversation, { amountIls: 40_000, note: null });
  await backend.deliverTriggers();
  const paths = [
    'users',
    'conversations',
    `conversations/${conversation.id}/messages`,
    'offers',
    'alerts',
  ];
  const documents = await Promise.all(paths.map((path) => backend.readCollection(path)));
  const pushes = await Promise.all([buyer, seller].map((user) => backend.readPushes(user)));
  const serialized = JSON.stringify([documents, pushes]);
  expect(serialized).not.toContain(buyer.email);
  expect(serialized).not.toContain(seller.email);
});
