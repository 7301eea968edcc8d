import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { addBlock } from '@/dev/seed/addBlock';
import { generateId } from '@/dev/seed/generateId';
import { buildConversationHeader } from '@/domain/chat/conversation';
import { CHAT_LIMITS, MESSAGE_RATE_LIMIT } from '@/domain/chat/limits';
import { buildTextMessage } from '@/domain/chat/message';
import { after } from '@/domain/time/durations';
import {
  getConversationRef,
  getMessageRef,
  queryInbox,
  queryMessages,
  queryUnreadConversations,
} from '@/services/chat/chatDocuments';
import { createMessageQueue, sendMessage } from '@/services/chat/sendMessage';
import { commitRateLimitedBatch } from '@/services/firebase/quota';
import { createChatFixture } from '../support/createChatFixture';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const FORBIDDEN = { code: 'common.errors.forbidden' };

const backend = setUpIsolatedBackend();
let buyer, seller, listing, conversation;

beforeEach(async () => {
  ({ buyer, seller, listing, conversation } = await createChatFixture(backend));
});

const buildMessage = (sender, overrides = {}) => ({
  id: generateId(),
  conversation,
  senderId: sender.id,
  text: 'Hello',
  ...overrides,
});

const sendAs = (sender, overrides = {}) =>
  sendMessage(backend.getClient(sender), buildMessage(sender, overrides));

async function readTexts(reader = buyer) {
  const { docs } = await getDocs(queryMessages(backend.getClient(reader), conversation.id, 100));
  return docs.map((snapshot) => snapshot.get('text')).reverse();
}

/** Writes the buyer's messages `ids` with `overrides` in one batch that counts only the first. */
function writeRawMessages(overrides, ids = ['first']) {
  const db = backend.getClient(buyer);
  const { id: _id, ...fields } = buildTextMessage({
    id: ids[0],
    conversationId: conversation.id,
    senderId: buyer.id,
    text: 'Hello',
  });
  const message = { ...fields, sentAt: serverTimestamp(), ...overrides };
  return commitRateLimitedBatch(db, {
    userId: buyer.id,
    limit: MESSAGE_RATE_LIMIT,
    usedFor: `${conversation.id}_${ids[0]}`,
    addWrites: (batch) =>
      ids.forEach((id) => batch.set(getMessageRef(db, conversation.id, id), message)),
  });
}

const setQuota = (count, windowStart) =>
  backend.db.doc(`users/${buyer.id}/quotas/messages`).set({ count, windowStart });

describe('opening a conversation', () => {
  test('the first message creates it with ids and the listing title only', async () => {
    await sendAs(buyer);
    expect(await backend.readCollection('conversations')).toEqual([
      {
        id: `${listing.id}_${buyer.id}`,
        listingId: listing.id,
        buyerId: buyer.id,
        sellerId: seller.id,
        listingTitle: 'Rolex Submariner',
      },
    ]);
  });

  test('the buyer can query its messages before it exists', async () => {
    expect(await readTexts()).toEqual([]);
  });

  test('a header without a first message is denied', async () => {
    const { id, ...header } = conversation;
    await assertFails(setDoc(getConversationRef(backend.getClient(buyer), id), header));
  });

  test.each([{ status: 'paused' }, { status: 'sold' }, { hidden: true }])(
    'a listing with %j takes no new conversation',
    async (changes) => {
      await backend.db.doc(`listings/${listing.id}`).update(changes);
      await expect(sendAs(buyer)).rejects.toMatchObject({ code: 'chat.errors.listingUnavailable' });
    },
  );
});

describe('delivery', () => {
  test('a first message over the rate limit reports the rate limit', async () => {
    await setQuota(MESSAGE_RATE_LIMIT.max, new Date());
    await expect(sendAs(buyer)).rejects.toMatchObject({ code: 'chat.errors.rateLimit' });
  });

  test('three concurrent sends of one id make one message', async () => {
    await Promise.all([1, 2, 3].map(() => sendAs(buyer, { id: 'same' })));
    expect(await readTexts()).toEqual(['Hello']);
  });

  test('a retry after a lost reply succeeds without a second message', async () => {
    await sendAs(buyer, { id: 'same' });
    await sendAs(buyer, { id: 'same' });
    expect(await readTexts()).toEqual(['Hello']);
  });

  test('messages that are queued at once keep their order', async () => {
    const enqueueMessage = createMessageQueue(backend.getClient(buyer));
    await Promise.all(['a', 'b', 'c'].map((text) => enqueueMessage(buildMessage(buyer, { text }))));
    expect(await readTexts(seller)).toEqual(['a', 'b', 'c']);
  });

  test('a failed message does not stop the queue', async () => {
    const enqueueMessage = createMessageQueue(backend.getClient(buyer));
    await Promise.allSettled(
      ['', 'b'].map((text) => enqueueMessage(buildMessage(buyer, { text }))),
    );
    expect(await readTexts()).toEqual(['b']);
  });
});

describe('an existing conversation', () => {
  beforeEach(() => sendAs(buyer, { id: 'existing' }));

  test('both parties can write after the listing is deleted', async () => {
    await backend.db.doc(`listings/${listing.id}`).delete();
    await sendAs(seller, { text: 'Call 050-1234567' });
    await sendAs(buyer, { text: 'Thanks' });
    expect(await readTexts()).toEqual(['Hello', 'Call 050-1234567', 'Thanks']);
  });

  test.each(['user', 'moderator'])('a third party with role %s cannot read it', async (role) => {
    const db = backend.getClient(await backend.createUser({ role }));
    await assertFails(getDoc(getConversationRef(db, conversation.id)));
    await assertFails(getDocs(queryMessages(db, conversation.id, 10)));
    await assertFails(getDocs(queryInbox(db, buyer.id, 'all', 10)));
    await assertFails(getDocs(queryUnreadConversations(db, seller.id)));
    await assertFails(getDocs(collection(db, 'conversations')));
  });

  test('a third party cannot write to it', async () => {
    await expect(sendAs(await backend.createUser())).rejects.toMatchObject(FORBIDDEN);
  });

  test.each([{ unreadFor: [] }, { lastMessageAt: new Date(0) }, { sellerId: 'other' }])(
    'a party cannot update it with %j',
    async (changes) => {
      await assertFails(
        updateDoc(getConversationRef(backend.getClient(buyer), conversation.id), changes),
      );
    },
  );

  test('a sent message is immutable', async () => {
    const ref = getMessageRef(backend.getClient(buyer), conversation.id, 'existing');
    await assertFails(updateDoc(ref, { text: 'Edited' }));
    await assertFails(deleteDoc(ref));
  });

  test.each(['a', 'ש', '😀'])('a message of the maximum length in %s is allowed', async (unit) => {
    await assertSucceeds(
      writeRawMessages({ text: unit.repeat(CHAT_LIMITS.messageLength / unit.length) }),
    );
  });

  test.each([
    ['a forged sender', () => ({ senderId: seller.id })],
    ['a forged time', () => ({ sentAt: new Date(0) })],
    ['another conversationId', () => ({ conversationId: 'other_id' })],
    ['empty text', () => ({ text: '' })],
    ['text over the limit', () => ({ text: 'a'.repeat(CHAT_LIMITS.messageLength + 1) })],
    ['isProcessed set', () => ({ isProcessed: true })],
    ['an extra field', () => ({ senderName: 'Mahog' })],
    ['an offerId without an offer', () => ({ kind: 'offer', offerId: 'first' })],
  ])('a message with %s is denied', async (_description, getOverrides) => {
    await expect(writeRawMessages(getOverrides())).rejects.toMatchObject(FORBIDDEN);
  });

  test('a suspended user cannot send', async () => {
    await backend.db.doc(`users/${buyer.id}`).update({ suspended: true });
    await expect(sendAs(buyer)).rejects.toMatchObject(FORBIDDEN);
  });

  test('a suspended user cannot receive', async () => {
    await backend.db.doc(`users/${buyer.id}`).update({ suspended: true });
    await expect(sendAs(seller)).rejects.toMatchObject({
      code: 'chat.errors.counterpartSuspended',
    });
  });

  test('a deleted user cannot receive', async () => {
    await backend.db.doc(`users/${buyer.id}`).delete();
    await expect(sendAs(seller)).rejects.toMatchObject({ code: 'chat.errors.counterpartDeleted' });
  });

  test('one quota update cannot cover two messages', async () => {
    await expect(writeRawMessages({}, ['first', 'second'])).rejects.toMatchObject(FORBIDDEN);
  });

  test('the message after the rate limit is denied', async () => {
    await setQuota(MESSAGE_RATE_LIMIT.max - 1, new Date());
    await sendAs(buyer);
    await expect(sendAs(buyer)).rejects.toMatchObject({ code: 'chat.errors.rateLimit' });
  });

  test('a full quota resets after its window', async () => {
    await setQuota(MESSAGE_RATE_LIMIT.max, after(new Date(), -MESSAGE_RATE_LIMIT.windowMs));
    await assertSucceeds(sendAs(buyer));
  });

  describe('after the seller blocks the buyer', () => {
    beforeEach(() => addBlock(backend.server, seller.id, buyer.id));

    test('the buyer cannot send', async () => {
      await expect(sendAs(buyer)).rejects.toMatchObject({
        code: 'chat.errors.blockedByCounterpart',
      });
    });

    test('the seller cannot send', async () => {
      await expect(sendAs(seller)).rejects.toMatchObject({ code: 'chat.errors.blockedByUser' });
    });

    test('the buyer cannot open a conversation on another listing', async () => {
      const other = buildConversationHeader(await backend.createListing(seller), buyer.id);
      await expect(sendAs(buyer, { conversation: other })).rejects.toMatchObject({
        code: 'chat.errors.blockedByCounterpart',
      });
    });

    test("the seller cannot open a conversation on the buyer's listing", async () => {
      const other = buildConversationHeader(await backend.createListing(buyer), seller.id);
      await expect(sendAs(seller, { conversation: other })).rejects.toMatchObject({
        code: 'chat.errors.blockedByUser',
      });
    });

    test('the messages stay readable', async () => {
      expect(await readTexts(buyer)).toEqual(['Hello']);
    });
  });
});
