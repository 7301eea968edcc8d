import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import { getCollectionName } from '../../support/readAllStoredData';
import { type AccessRequest, buildCreate, buildDelete, buildUpdate } from './requests';
import {
  buildBlockCreate,
  buildConversationCreate,
  buildCountedDelete,
  buildMessageCreate,
  buildOfferCreate,
  buildSearchCreate,
  buildWatchCreate,
  buildWindowIncrement,
  buildWindowStart,
  buildWithdrawal,
} from './validWrites';

type RequestsByOperation = Record<string, AccessRequest>;

function buildQuery(documentPath: string, ...filters): AccessRequest {
  const collectionPath = documentPath.slice(0, documentPath.lastIndexOf('/'));
  return { read: (db) => getDocs(query(collection(db, collectionPath), ...filters)) };
}

/** Returns a different value, of the same type unless `value` is null. */
function changeValue(value: unknown): unknown {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'string' || value === null) return 'changed';
  if (value instanceof Date) return new Date(0);
  return Array.isArray(value) ? ['changed'] : { changed: true };
}

function buildGenericRequests(path: string, fields: object): RequestsByOperation {
  const requests: RequestsByOperation = {
    get: { read: (db) => getDoc(doc(db, path)) },
    list: buildQuery(path),
    'query collection group': {
      read: (db) => getDocs(collectionGroup(db, getCollectionName(path))),
    },
    create: buildCreate(path, fields),
    'update unknownField': buildUpdate(path, { unknownField: true }),
    delete: buildDelete(path),
  };
  for (const [field, value] of Object.entries(fields)) {
    requests[`update ${field}`] = buildUpdate(path, { [field]: changeValue(value) });
    if (field.endsWith('Id'))
      requests[`list by ${field}`] = buildQuery(path, where(field, '==', value));
  }
  return requests;
}

/** The requests that must have a specific form to be accepted from any actor. */
function buildSpecificRequests(path: string, requesterId: string): RequestsByOperation {
  const countedDelete = buildCountedDelete(path, requesterId);
  switch (path) {
    case 'users/owner/private/settings':
      return {
        'update language': buildUpdate(path, { language: 'he' }),
        'update notify': buildUpdate(path, { notify: { offers: false } }),
      };
    case 'users/owner/quotas/messages':
    case 'users/owner/quotas/reports': {
      const name = path.split('/').at(-1);
      return { create: buildWindowStart(name, 'any'), increment: buildWindowIncrement(name) };
    }
    case 'listings/active': {
      const filters = [where('status', '==', 'active'), where('hidden', '==', false)];
      return { 'list public': buildQuery(path, ...filters) };
    }
    case 'savedWatches/owner_partyListing':
      return { create: buildWatchCreate({ requesterId }), delete: countedDelete };
    case 'savedSearches/owner_divers':
      return { create: buildSearchCreate({ requesterId }), delete: countedDelete };
    case 'blocks/owner_spammer':
      return { create: buildBlockCreate({ requesterId }), delete: countedDelete };
    case 'blocks/spammer_owner':
      return { delete: countedDelete };
    case 'conversations/partyListing_owner':
      return {
        'list unread by the owner': buildQuery(path, where('unreadFor', 'array-contains', 'owner')),
        create: buildConversationCreate({ requesterId }),
        'merge without changes': buildUpdate(path, { buyerId: 'owner' }),
      };
    case 'conversations/partyListing_owner/messages/first':
    case 'conversations/active_party/messages/first':
      return { create: buildMessageCreate({ conversationId: path.split('/')[1], requesterId }) };
    case 'offers/partyListing_owner_1':
      return { create: buildOfferCreate({ requesterId }), withdraw: buildWithdrawal() };
    case 'reports/aboutParty':
      return {
        'list about other users': buildQuery(path, where('targetUserId', '!=', requesterId)),
      };
    default:
      return {};
  }
}

/** Returns every operation to try on the document at `path`, whose stored data is `fields`. */
export const buildRequests = (path: string, fields: object, requesterId: string) => ({
  ...buildGenericRequests(path, fields),
  ...buildSpecificRequests(path, requesterId),
});
