import type { Transaction } from 'firebase-admin/firestore';
import type { NotificationTopic } from '@/domain/account/types';
import {
  type AlertSubjects,
  describeAlert,
  getAlertListingId,
} from '@/domain/alerts/describeAlert';
import type { Alert, AlertContent } from '@/domain/alerts/types';
import { createPairId } from '@/domain/storage/ids';
import { getUsersCollection } from '../account/collections';
import { type DeferredWrite, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { getSavedSearchesCollection } from '../saved/collections';
import { getAlertsCollection } from './collections';
import { sendPush } from './sendPush';

/** `id` is the idempotency key of the event, scoped to `userId`. */
export type AlertInput = Pick<Alert, 'id' | 'userId' | 'content'>;

const TOPICS: Partial<Record<AlertContent['kind'], NotificationTopic>> = {
  priceDrop: 'priceDrops',
  searchMatches: 'savedSearches',
  offer: 'offers',
};

async function readSubjects({ db }: Server, content: AlertContent): Promise<AlertSubjects> {
  const listingId = getAlertListingId(content);
  const searchId = content.kind === 'searchMatches' ? content.savedSearchId : null;
  return {
    listing: listingId ? await readListing(db, listingId) : null,
    search: searchId ? await readDocument(getSavedSearchesCollection(db).doc(searchId)) : null,
  };
}

/** Returns null if the alert already exists or its recipient has been deleted. */
export async function prepareAlert(
  { db, now }: Server,
  tx: Transaction,
  { id, userId, content }: AlertInput,
): Promise<DeferredWrite | null> {
  const ref = getAlertsCollection(db).doc(createPairId(userId, id));
  const [existingAlert, recipient] = await Promise.all([
    readDocument(ref, tx),
    readDocument(getUsersCollection(db).doc(userId), tx),
  ]);
  if (existingAlert || !recipient) return null;
  return () => tx.create(ref, { id: ref.id, userId, content, isRead: false, createdAt: now() });
}

/** Call only after the write of `prepareAlert` has committed, so that a push is never repeated. */
export const pushAlert = (server: Server, { userId, content }: AlertInput): Promise<void> =>
  sendPush(server, userId, TOPICS[content.kind] ?? null, async (t) => {
    const { title, body, path } = describeAlert(t, content, await readSubjects(server, content));
    return { title, body, data: { path } };
  });

/** Writes the in-app alert and then sends its push. Idempotent per `alert.id` and recipient. */
export async function sendAlert(server: Server, alert: AlertInput): Promise<void> {
  const isCreated = await server.db.runTransaction(async (tx) => {
    const writeAlert = await prepareAlert(server, tx, alert);
    writeAlert?.();
    return writeAlert !== null;
  });
  if (isCreated) await pushAlert(server, alert);
}
