import { deleteField, serverTimestamp } from 'firebase/firestore/lite';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { MESSAGE_RATE_LIMIT } from '@/domain/chat/limits';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { OFFER_RATE_LIMIT } from '@/domain/offers/limits';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import { NO_FILTERS, SEARCH_LIMITS } from '@/domain/search/criteria';
import { addPreconditions, buildDelete, buildUpdate, omitWrite, overrideWrite } from './requests';
import {
  buildBlockCreate,
  buildCountedDelete,
  buildOfferCreate,
  buildSearchCreate,
  buildWatchCreate,
  buildWindowIncrement,
  buildWindowStart,
  getQuotaPath,
} from './validWrites';

const WATCH_PATH = 'savedWatches/owner_partyListing';
const MISSING_WATCH_PATH = 'savedWatches/owner_missing';
const SEARCH_PATH = 'savedSearches/owner_divers';
const MAX_TITLE_LENGTH = LISTING_LIMITS.brandLength + 1 + LISTING_LIMITS.modelLength;

const buildLongText = (maxLength) => 'x'.repeat(maxLength + 1);
const changeSettings = (changes) => buildUpdate('users/owner/private/settings', changes);
const changeNewWindow = (changes) =>
  overrideWrite(buildWindowStart('messages', 'any'), getQuotaPath('messages'), changes);
const changeOpenWindow = (changes) =>
  overrideWrite(buildWindowIncrement('messages'), getQuotaPath('messages'), changes);
const changeWatchQuota = (changes) =>
  overrideWrite(buildWatchCreate(), getQuotaPath('savedWatches'), changes);
const changeWatch = (changes) => buildWatchCreate({ changes });
const changeSearch = (changes) => buildSearchCreate({ changes });
const changeFilters = (changes) => changeSearch({ filters: { ...NO_FILTERS, ...changes } });
const buildBlockOfUser = (blockedId) =>
  buildBlockCreate({ id: `owner_${blockedId}`, changes: { blockedId } });

/** The owner's valid writes, each with one defect. Keyed by collection and defect. */
export const INVALID_ACCOUNT_WRITES = {
  private: {
    'an unknown language': changeSettings({ language: 'fr' }),
    'a long pushToken': changeSettings({ pushToken: buildLongText(4_096) }),
    'a list as pushToken': changeSettings({ pushToken: ['token'] }),
    'an unknown topic': changeSettings({ notify: { other: true } }),
    'a missing topic': changeSettings({ notify: { offers: deleteField() } }),
    'a non-boolean topic': changeSettings({ notify: { offers: 'no' } }),
  },
  quotas: {
    'a client-set usedAt': changeNewWindow({ usedAt: new Date(0) }),
    'a long usedFor': changeNewWindow({ usedFor: buildLongText(200) }),
    'an unknown field in a window': changeNewWindow({ unknownField: true }),
    'a backdated new window': changeNewWindow({ windowStart: new Date(0) }),
    'a new window at count 0': changeNewWindow({ count: 0 }),
    'a restarted open window': changeOpenWindow({ count: 1, windowStart: serverTimestamp() }),
    'a backdated open window': changeOpenWindow({ windowStart: new Date(0) }),
    'an unchanged window count': changeOpenWindow({ count: 1 }),
    'too many messages': buildWindowIncrement('messages', MESSAGE_RATE_LIMIT.max + 1),
    'too many offers': buildWindowIncrement('offers', OFFER_RATE_LIMIT.max + 1),
    'an offer counted without a window': overrideWrite(buildOfferCreate(), getQuotaPath('offers'), {
      windowStart: deleteField(),
    }),
    'an unknown field in a total': changeWatchQuota({ unknownField: true }),
    'an unchanged total': changeWatchQuota({ count: 0 }),
    'a decrement without a delete': omitWrite(buildCountedDelete(WATCH_PATH, 'owner'), WATCH_PATH),
    'a decrement for a missing document': omitWrite(
      buildCountedDelete(MISSING_WATCH_PATH, 'owner'),
      MISSING_WATCH_PATH,
    ),
  },
  savedWatches: {
    'no quota write on create': omitWrite(buildWatchCreate(), getQuotaPath('savedWatches')),
    'no quota write on delete': buildDelete(WATCH_PATH),
    'a count over the limit': buildWatchCreate({ count: SAVED_LIMITS.watchCount + 1 }),
    'an id of another listing': buildWatchCreate({ id: 'owner_active' }),
    'an unknown field': changeWatch({ unknownField: true }),
    'another userId': changeWatch({ userId: 'stranger' }),
    'a long title': changeWatch({ title: buildLongText(MAX_TITLE_LENGTH) }),
    'a fractional price': changeWatch({ priceAtSaveIls: 45_000.5 }),
    'a price below the minimum': changeWatch({ priceAtSaveIls: LISTING_LIMITS.minPriceIls - 1 }),
    'a price above the maximum': changeWatch({ priceAtSaveIls: LISTING_LIMITS.maxPriceIls + 1 }),
    'a client-set savedAt': changeWatch({ savedAt: new Date(0) }),
    'a paused listing': addPreconditions(buildWatchCreate(), {
      'listings/partyListing': { status: 'paused' },
    }),
  },
  savedSearches: {
    'no quota write on create': omitWrite(buildSearchCreate(), getQuotaPath('savedSearches')),
    'no quota write on delete': buildDelete(SEARCH_PATH),
    'a count over the limit': buildSearchCreate({ count: SAVED_LIMITS.searchCount + 1 }),
    'an id of another user': buildSearchCreate({ id: 'stranger_divers' }),
    'an unknown field': changeSearch({ unknownField: true }),
    'another userId': changeSearch({ userId: 'stranger' }),
    'a long name': changeSearch({ name: buildLongText(SAVED_LIMITS.searchNameLength) }),
    'a long query': changeSearch({ query: buildLongText(SEARCH_LIMITS.queryLength) }),
    'a non-boolean notify': changeSearch({ notify: 'yes' }),
    'a client-set createdAt': changeSearch({ createdAt: new Date(0) }),
    'a lastNotifiedAt': changeSearch({ lastNotifiedAt: new Date(0) }),
    'an empty name on update': buildUpdate(SEARCH_PATH, { name: '' }),
    'an unknown filter': changeFilters({ unknownField: true }),
    'a string as brands': changeFilters({ brands: '' }),
    'a number in brands': changeFilters({ brands: [7] }),
    'a long brand': changeFilters({ brands: [buildLongText(800)] }),
    'too many cities': changeFilters({ cities: Array(SEARCH_LIMITS.choices + 1).fill('haifa') }),
    'too many conditions': changeFilters({
      conditions: Array(SEARCH_LIMITS.choices + 1).fill('new'),
    }),
    'an unknown condition': changeFilters({ conditions: ['mint'] }),
    'a string as minPrice': changeFilters({ minPrice: '1' }),
    'a string as maxPrice': changeFilters({ maxPrice: '1' }),
    'a string as minYear': changeFilters({ minYear: '1' }),
    'a string as maxYear': changeFilters({ maxYear: '1' }),
    'a string as box': changeFilters({ box: 'yes' }),
    'a string as papers': changeFilters({ papers: 'yes' }),
  },
  blocks: {
    'no quota write on create': omitWrite(buildBlockCreate(), getQuotaPath('blocks')),
    'no quota write on delete': buildDelete('blocks/owner_spammer'),
    'a count over the limit': buildBlockCreate({ count: MAX_BLOCK_COUNT + 1 }),
    'an id of other users': buildBlockCreate({ id: 'party_stranger' }),
    'an unknown field': buildBlockCreate({ changes: { unknownField: true } }),
    'another blockerId': buildBlockCreate({ changes: { blockerId: 'stranger' } }),
    'a client-set createdAt': buildBlockCreate({ changes: { createdAt: new Date(0) } }),
    'the writer as blockedId': buildBlockOfUser('owner'),
    'a missing user as blockedId': buildBlockOfUser('missing'),
  },
};
