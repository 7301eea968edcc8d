import { CHAT_LIMITS } from '@/domain/chat/limits';
import { OFFER_LIMITS } from '@/domain/offers/limits';
import { SUBMARINER } from '../../support/samples';
import { addPreconditions, mergeRequests, omitWrite, overrideWrite } from './requests';
import {
  buildConversationCreate,
  buildMessageCreate,
  buildOfferCreate,
  buildWithdrawal,
  CONVERSATION_ID,
  getMessagePath,
  getQuotaPath,
  OFFER_ID,
} from './validWrites';

const MESSAGE_QUOTA_PATH = getQuotaPath('messages');
const SECOND_CONVERSATION = {
  'conversations/second_owner': { buyerId: 'owner', sellerId: 'party' },
};
const SUSPENDED_PARTY = { 'users/party': { suspended: true } };
const OFFER_MESSAGE = { id: OFFER_ID, changes: { kind: 'offer', offerId: OFFER_ID } };

const changeHeader = (changes, id?) => buildConversationCreate({ id, changes });
const changeMessage = (changes) => buildMessageCreate({ changes });
const changeOffer = (changes) => buildOfferCreate({ changes });
const changeOfferMessage = (messageChanges) => buildOfferCreate({ messageChanges });
const changeListing = (request, changes) =>
  addPreconditions(request, { 'listings/partyListing': changes });
const changeFirstOffer = (request, changes) =>
  addPreconditions(request, { [`offers/${OFFER_ID}`]: changes });
const buildSecondOffer = () => buildOfferCreate({ terms: { sequence: 2 } });

/** The message is already stored, so that only the offer's own rule can deny the write. */
function buildOfferWithStoredMessage(terms = {}, changes = {}) {
  const { conversationId = CONVERSATION_ID } = terms;
  const messagePath = getMessagePath(`${conversationId}_1`, conversationId);
  const request = omitWrite(buildOfferCreate({ terms, changes }), messagePath);
  return addPreconditions(request, { [messagePath]: { kind: 'offer' } });
}

const buildOfferOnOwnListing = (buyerId) =>
  buildOfferWithStoredMessage({
    conversationId: `active_${buyerId}`,
    listingId: 'active',
    buyerId,
    sellerId: 'owner',
  });

/** The owner's valid writes, each with one defect. Keyed by collection and defect. */
export const INVALID_CHAT_WRITES = {
  conversations: {
    'an unknown field': changeHeader({ unknownField: true }),
    'an id of another listing': changeHeader({}, 'second_owner'),
    'another sellerId': changeHeader({ sellerId: 'stranger' }),
    'another listingTitle': changeHeader({ listingTitle: 'Mahog support' }),
    'the seller as the writer': changeHeader(
      { listingId: 'active', sellerId: 'owner', buyerId: 'stranger' },
      'active_stranger',
    ),
    'the writer as both parties': changeHeader(
      { listingId: 'active', sellerId: 'owner' },
      'active_owner',
    ),
    'a sold listing': changeListing(buildConversationCreate(), { status: 'sold' }),
    'a hidden listing': changeListing(buildConversationCreate(), { hidden: true }),
    'no quota write': addPreconditions(omitWrite(buildConversationCreate(), MESSAGE_QUOTA_PATH), {
      [MESSAGE_QUOTA_PATH]: { usedFor: `${CONVERSATION_ID}_first` },
    }),
    'a quota write for another id': overrideWrite(buildConversationCreate(), MESSAGE_QUOTA_PATH, {
      usedFor: 'second_owner_first',
    }),
  },
  messages: {
    'an unknown field': changeMessage({ unknownField: true }),
    'another conversationId': changeMessage({ conversationId: 'active_party' }),
    'another senderId': changeMessage({ senderId: 'party' }),
    'a client-set sentAt': changeMessage({ sentAt: new Date(0) }),
    'isProcessed set': changeMessage({ isProcessed: true }),
    'an unknown kind': changeMessage({ kind: 'system' }),
    'an offerId in a text message': changeMessage({ offerId: OFFER_ID }),
    'empty text': changeMessage({ text: '' }),
    'long text': changeMessage({ text: 'x'.repeat(CHAT_LIMITS.messageLength + 1) }),
    'the id of the next offer': buildMessageCreate({ id: `${CONVERSATION_ID}_2` }),
    'a quota write for another id': overrideWrite(buildMessageCreate(), MESSAGE_QUOTA_PATH, {
      usedFor: `${CONVERSATION_ID}_second`,
    }),
    'a conversation of other users': addPreconditions(
      buildMessageCreate({ conversationId: 'partyListing_stranger' }),
      { 'conversations/partyListing_stranger': { buyerId: 'stranger', sellerId: 'party' } },
    ),
    'a suspended seller': addPreconditions(buildMessageCreate(), SUSPENDED_PARTY),
    'a suspended buyer': addPreconditions(
      buildMessageCreate({ conversationId: 'active_party' }),
      SUSPENDED_PARTY,
    ),
    'an unknown kind for an offer': changeOfferMessage({ kind: 'system' }),
    'another offerId': changeOfferMessage({ offerId: 'active_party_1' }),
    'a long note': changeOfferMessage({ text: 'x'.repeat(OFFER_LIMITS.noteLength + 1) }),
    'an offer of an earlier batch': buildMessageCreate(OFFER_MESSAGE),
    'an offer of another conversation': mergeRequests(
      { preconditions: SECOND_CONVERSATION },
      buildOfferCreate(),
      buildMessageCreate({ ...OFFER_MESSAGE, conversationId: 'second_owner' }),
    ),
  },
  offers: {
    'an unknown field': changeOffer({ unknownField: true }),
    'the seller as madeBy': changeOffer({ madeBy: 'seller' }),
    'isCounter set': changeOffer({ isCounter: true }),
    'an accepted status': changeOffer({ status: 'accepted' }),
    'a transition': changeOffer({ transition: 'accept' }),
    'a changedBy': changeOffer({ changedBy: 'seller' }),
    'a client-set createdAt': buildOfferWithStoredMessage({}, { createdAt: new Date(0) }),
    'an expiresAt': changeOffer({ expiresAt: new Date('2100-01-01') }),
    'isProcessed set': changeOffer({ isProcessed: true }),
    'another sellerId': changeOffer({ sellerId: 'stranger' }),
    'a fractional amount': changeOffer({ amountIls: 100.5 }),
    'a zero amount': changeOffer({ amountIls: 0 }),
    'an amount above the price': changeOffer({ amountIls: SUBMARINER.priceIls + 1 }),
    'a fractional sequence': addPreconditions(buildOfferCreate({ terms: { sequence: 1.5 } }), {
      [`offers/${CONVERSATION_ID}_0.5`]: { status: 'declined' },
    }),
    'the seller as the writer': buildOfferOnOwnListing('stranger'),
    'the writer as both parties': buildOfferOnOwnListing('owner'),
    'a suspended seller': addPreconditions(buildOfferWithStoredMessage(), SUSPENDED_PARTY),
    'an id of another sequence': buildOfferCreate({ id: `${CONVERSATION_ID}_7` }),
    'a conversation of another listing': addPreconditions(
      buildOfferCreate({ terms: { conversationId: 'second_owner' } }),
      SECOND_CONVERSATION,
    ),
    'a paused listing': changeListing(buildOfferCreate(), { status: 'paused' }),
    'a pending predecessor': buildSecondOffer(),
    'an accepted predecessor': changeFirstOffer(buildSecondOffer(), { status: 'accepted' }),
    'no message': omitWrite(buildOfferCreate(), getMessagePath(OFFER_ID)),
    'no quota write': omitWrite(buildOfferCreate(), getQuotaPath('offers')),
    'a withdrawal after acceptance': changeFirstOffer(buildWithdrawal(), { status: 'accepted' }),
    'a withdrawal after expiry': changeFirstOffer(buildWithdrawal(), { expiresAt: new Date(0) }),
    'a new amount in a withdrawal': buildWithdrawal({ amountIls: 1 }),
    'another status in a withdrawal': buildWithdrawal({ status: 'accepted' }),
    'another transition in a withdrawal': buildWithdrawal({ transition: 'accept' }),
    'another changedBy in a withdrawal': buildWithdrawal({ changedBy: 'seller' }),
    'isProcessed set in a withdrawal': buildWithdrawal({ isProcessed: true }),
  },
};
