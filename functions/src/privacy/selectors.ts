import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import { getListingsCollection } from '../listings/collections';

const MAX_IN_FILTER_SIZE = 30;

/** Builds the queries that select the documents of `userId` in `collection`. */
export type Selector = (
  db: Firestore,
  collection: string,
  userId: string,
) => Query[] | Promise<Query[]>;

export const selectByDocumentId: Selector = (db, collection, userId) => [
  db.collection(collection).where(FieldPath.documentId(), '==', userId),
];

export const selectUnderProfile: Selector = (db, collection, userId) => [
  db.collection('users').doc(userId).collection(collection),
];

/** Selects the documents in which any of `fields` is the user's id. */
export const selectByFields =
  (...fields: string[]): Selector =>
  (db, collection, userId) =>
    fields.map((field) => db.collection(collection).where(field, '==', userId));

/** The equivalent of `selectByFields` for a subcollection. */
export const selectInGroup =
  (field: string): Selector =>
  (db, collection, userId) => [db.collectionGroup(collection).where(field, '==', userId)];

/** Selects the documents whose `listingId` refers to one of the user's listings. */
export const selectByListing: Selector = async (db, collection, userId) => {
  const { docs } = await getListingsCollection(db).where('sellerId', '==', userId).select().get();
  const listingIds = docs.map(({ id }) => id);
  return splitIntoChunks(listingIds, MAX_IN_FILTER_SIZE).map((ids) =>
    db.collection(collection).where('listingId', 'in', ids),
  );
};
