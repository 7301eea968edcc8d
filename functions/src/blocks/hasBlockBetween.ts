import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Parties } from '@/domain/chat/parties';
import { createPairId } from '@/domain/storage/ids';
import { readDocument } from '../core/documents';
import { getBlocksCollection } from './collections';

/** Whether either party has blocked the other. */
export async function hasBlockBetween(
  db: Firestore,
  { buyerId, sellerId }: Parties,
  tx?: Transaction,
): Promise<boolean> {
  const blockIds = [createPairId(buyerId, sellerId), createPairId(sellerId, buyerId)];
  const blocks = await Promise.all(
    blockIds.map((id) => readDocument(getBlocksCollection(db).doc(id), tx)),
  );
  return blocks.some((block) => block !== null);
}
