import { serverTimestamp } from 'firebase/firestore/lite';
import { buildTextMessage } from '@/domain/chat/message';
import { buildOffer, buildOfferMessage } from '@/domain/offers/buildOffer';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import { NO_FILTERS } from '@/domain/search/criteria';
import { after, HOUR } from '@/domain/time/durations';
import { buildCreate, buildDelete, buildUpdate, mergeRequests } from './requests';

// Each builder returns a write that the rules accept from the owner. It is counted in the quota of
// `requesterId`, so that another actor is denied by the document's rule and not by the quota's.

export const CONVERSATION_ID = 'partyListing_owner';
export const OFFER_ID = `${CONVERSATION_ID}_1`;

/** In the future, so that the window cannot end during a test run. */
const OPEN_WINDOW_START = after(new Date(), HOUR);

export const getQuotaPath = (name, userId = 'owner') => `users/${userId}/quotas/${name}`;

export const getMessagePath = (id, conversationId = CONVERSATION_ID) =>
  `conversations/${conversationId}/messages/${id}`;

export const buildWindowStart = (name, usedFor, requesterId?) =>
  buildCreate(getQuotaPath(name, requesterId), {
    count: 1,
    windowStart: serverTimestamp(),
    usedAt: serverTimestamp(),
    usedFor,
  });

/** Raises the count of the owner's open window `name` to `count`. */
export const buildWindowIncrement = (name, count = 2) => ({
  preconditions: { [getQuotaPath(name)]: { count: count - 1, windowStart: OPEN_WINDOW_START } },
  writes: { [getQuotaPath(name)]: { count, usedAt: serverTimestamp(), usedFor: 'any' } },
});

function buildCountChange(path, previousCount, count, requesterId) {
  const [name, usedFor] = path.split('/');
  const quotaPath = getQuotaPath(name, requesterId);
  return {
    preconditions: { [quotaPath]: { count: previousCount } },
    writes: { [quotaPath]: { count, usedAt: serverTimestamp(), usedFor } },
  };
}

const buildCountedCreate = (path, fields, { requesterId, count = 1, changes }) =>
  mergeRequests(
    buildCreate(path, { ...fields, ...changes }),
    buildCountChange(path, count - 1, count, requesterId),
  );

export const buildCountedDelete = (path, requesterId) =>
  mergeRequests(buildDelete(path), buildCountChange(path, 1, 0, requesterId));

export function buildWatchCreate({ id = 'owner_partyListing', ...options } = {}) {
  const watch = {
    userId: 'owner',
    listingId: 'partyListing',
    title: 'Rolex Submariner',
    priceAtSaveIls: 45_000,
    savedAt: serverTimestamp(),
  };
  return buildCountedCreate(`savedWatches/${id}`, watch, options);
}

export function buildSearchCreate({ id = 'owner_divers', ...options } = {}) {
  const search = {
    userId: 'owner',
    name: 'Divers',
    query: 'Submariner',
    filters: NO_FILTERS,
    notify: true,
    createdAt: serverTimestamp(),
    lastNotifiedAt: null,
  };
  return buildCountedCreate(`savedSearches/${id}`, search, options);
}

export function buildBlockCreate({ id = 'owner_spammer', ...options } = {}) {
  const block = { blockerId: 'owner', blockedId: 'spammer', createdAt: serverTimestamp() };
  return buildCountedCreate(`blocks/${id}`, block, options);
}

export function buildMessageCreate(options = {}) {
  const { id = 'first', conversationId = CONVERSATION_ID, requesterId, changes } = options;
  const text = 'Hello';
  const { id: _id, ...message } = buildTextMessage({ id, conversationId, senderId: 'owner', text });
  const fields = { ...message, sentAt: serverTimestamp(), ...changes };
  return mergeRequests(
    buildCreate(getMessagePath(id, conversationId), fields),
    buildWindowStart('messages', `${conversationId}_${id}`, requesterId),
  );
}

export function buildConversationCreate({ id = CONVERSATION_ID, requesterId, changes } = {}) {
  const header = {
    listingId: 'partyListing',
    buyerId: 'owner',
    sellerId: 'party',
    listingTitle: 'Rolex Submariner',
  };
  return mergeRequests(
    buildCreate(`conversations/${id}`, { ...header, ...changes }),
    buildWindowStart('messages', `${id}_first`, requesterId),
  );
}

/** `terms` apply to the offer, its id and its message. `changes` apply to the offer alone. */
export function buildOfferCreate({ id, terms, requesterId, changes, messageChanges } = {}) {
  const defaultOffer = buildOffer({
    conversationId: CONVERSATION_ID,
    listingId: 'partyListing',
    buyerId: 'owner',
    sellerId: 'party',
    sequence: 1,
    madeBy: 'buyer',
    isCounter: false,
    amountIls: 40_000,
    ...terms,
  });
  const offer = { ...defaultOffer, id: id ?? defaultOffer.id };
  const { id: offerId, ...offerFields } = offer;
  const { id: messageId, ...messageFields } = buildOfferMessage(offer, null);
  return mergeRequests(
    buildCreate(`offers/${offerId}`, { ...offerFields, createdAt: serverTimestamp(), ...changes }),
    buildCreate(getMessagePath(messageId, offer.conversationId), {
      ...messageFields,
      sentAt: serverTimestamp(),
      ...messageChanges,
    }),
    buildWindowStart('offers', offerId, requesterId),
  );
}

export const buildWithdrawal = (changes = {}) =>
  buildUpdate(`offers/${OFFER_ID}`, { ...buildTransitionUpdate('withdraw', 'buyer'), ...changes });
