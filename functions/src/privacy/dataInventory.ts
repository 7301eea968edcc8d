import { deleteBlocksAgainstUser } from '../blocks/deleteBlocksAgainstUser';
import type { Server } from '../core/server';
import { copyEvidenceAboutUser } from '../moderation/evidencePhotos';
import { closeOffersOfUser } from '../offers/closeOffersOfUser';
import { anonymizeSalesOfUser } from '../sales/anonymizeSalesOfUser';
import {
  anonymizePromotions,
  cleanUpListings,
  deleteListings,
  leaveConversations,
} from './deletionSteps';
import {
  selectByDocumentId,
  selectByFields,
  selectByListing,
  selectInGroup,
  type Selector,
  selectUnderProfile,
} from './selectors';

/** One relation between a collection and a user. A collection can have several. */
export interface InventoryEntry {
  collection: string;
  /** Omitted if the documents hold no user id, or are neither exported nor deleted by query. */
  select?: Selector;
  /** The field paths in the user's export. Omitted if the documents are not exported. */
  exportedFields?: 'all' | string[];
  /** Only `retain` allows the user's id to remain in the collection. */
  onDeletion: 'delete' | 'anonymize' | 'retain' | 'noUserData';
  /** Replaces the default step, which for `delete` is to delete the selected documents. */
  runDeletionStep?(server: Server, userId: string): Promise<unknown>;
}

/**
 * Every Firestore collection and its relation to a user. Drives the data export and the account
 * deletion, which processes the entries in this order.
 */
export const DATA_INVENTORY: InventoryEntry[] = [
  { collection: 'users', select: selectByDocumentId, exportedFields: 'all', onDeletion: 'delete' },
  {
    collection: 'private',
    select: selectUnderProfile,
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  { collection: 'quotas', select: selectUnderProfile, onDeletion: 'delete' },

  // Reports by the user remain in their cases. The rest of `evidence` is another user's data.
  {
    collection: 'reports',
    select: selectByFields('reporterId'),
    exportedFields: ['targetType', 'targetId', 'reason', 'createdAt', 'evidence.reporterText'],
    onDeletion: 'retain',
  },
  // Reports about the user would identify the reporter, so they are not exported. Their evidence
  // has its own retention period, so its photos are copied before the listings are deleted.
  { collection: 'reports', onDeletion: 'retain', runDeletionStep: copyEvidenceAboutUser },
  // The moderators' audit trail. It refers to users by id.
  { collection: 'moderationLog', onDeletion: 'retain' },

  // The other party keeps these three. `leaveConversations` deletes them with the second account.
  {
    collection: 'offers',
    select: selectByFields('buyerId', 'sellerId'),
    exportedFields: ['conversationId', 'listingId', 'madeBy', 'amountIls', 'status', 'createdAt'],
    onDeletion: 'retain',
    runDeletionStep: closeOffersOfUser,
  },
  {
    collection: 'conversations',
    select: selectByFields('buyerId', 'sellerId'),
    exportedFields: ['listingId', 'listingTitle', 'buyerId', 'sellerId'],
    onDeletion: 'retain',
    runDeletionStep: leaveConversations,
  },
  {
    collection: 'messages',
    select: selectInGroup('senderId'),
    exportedFields: ['conversationId', 'text', 'offerId', 'sentAt'],
    onDeletion: 'retain',
  },

  {
    collection: 'listings',
    select: selectByFields('sellerId'),
    exportedFields: 'all',
    onDeletion: 'delete',
    runDeletionStep: deleteListings,
  },
  // A tombstone prevents reuse of a listing id. It holds the seller's id only until its cleanup.
  { collection: 'deletedListings', onDeletion: 'anonymize', runDeletionStep: cleanUpListings },
  {
    collection: 'sellerOnly',
    select: selectInGroup('sellerId'),
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  // Deleted by `cleanUpListings`.
  {
    collection: 'priceHistory',
    select: selectByListing,
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  { collection: 'photoFingerprints', select: selectByFields('sellerId'), onDeletion: 'delete' },
  // `deleteListings` turns the rows into tombstones, which the next snapshot omits.
  { collection: 'catalogueRows', onDeletion: 'anonymize' },
  { collection: 'catalogueSnapshots', onDeletion: 'anonymize' },
  { collection: 'catalogueParts', onDeletion: 'anonymize' },

  // The price index is computed from the sales.
  {
    collection: 'sales',
    select: selectByFields('sellerId'),
    exportedFields: 'all',
    onDeletion: 'anonymize',
    runDeletionStep: anonymizeSalesOfUser,
  },
  // The document id, a hash of the receipt, prevents a second redemption.
  {
    collection: 'promotions',
    select: selectByFields('sellerId'),
    exportedFields: 'all',
    onDeletion: 'anonymize',
    runDeletionStep: anonymizePromotions,
  },

  {
    collection: 'savedWatches',
    select: selectByFields('userId'),
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  {
    collection: 'savedSearches',
    select: selectByFields('userId'),
    exportedFields: ['name', 'query', 'filters', 'notify', 'createdAt'],
    onDeletion: 'delete',
  },
  { collection: 'searchMatches', select: selectByFields('userId'), onDeletion: 'delete' },
  {
    collection: 'alerts',
    select: selectByFields('userId'),
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  {
    collection: 'blocks',
    select: selectByFields('blockerId'),
    exportedFields: 'all',
    onDeletion: 'delete',
  },
  // Blocks against the user are the blockers' private data, so they are not exported.
  { collection: 'blocks', onDeletion: 'delete', runDeletionStep: deleteBlocksAgainstUser },

  // The tombstone prevents a still-valid token from recreating the profile.
  { collection: 'deletions', onDeletion: 'retain' },

  { collection: 'alertCursors', onDeletion: 'noUserData' },
  { collection: 'databaseFormat', onDeletion: 'noUserData' },
  { collection: 'listingCheckpoints', onDeletion: 'noUserData' },
  { collection: 'indexEntries', onDeletion: 'noUserData' },
  { collection: 'indexModels', onDeletion: 'noUserData' },
  { collection: 'indexNames', onDeletion: 'noUserData' },
  { collection: 'indexSales', onDeletion: 'noUserData' },
  { collection: 'rates', onDeletion: 'noUserData' },
];
