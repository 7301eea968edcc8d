import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { createPairId } from '@/domain/storage/ids';
import { createCountedDocument, deleteCountedDocument } from '../firebase/countedDocuments';

export const getBlockRef = (db: Firestore, blockerId: string, blockedId: string) =>
  doc(db, 'blocks', createPairId(blockerId, blockedId));

export const queryBlocks = (db: Firestore, blockerId: string) =>
  query(
    collection(db, 'blocks'),
    where('blockerId', '==', blockerId),
    orderBy('createdAt', 'desc'),
    limit(MAX_BLOCK_COUNT),
  );

export function blockUser(db: Firestore, blockerId: string, blockedId: string): Promise<void> {
  const id = createPairId(blockerId, blockedId);
  const block = { blockerId, blockedId, createdAt: serverTimestamp() };
  return createCountedDocument(db, { collectionName: 'blocks', id, userId: blockerId }, block);
}

export function unblockUser(db: Firestore, blockerId: string, blockedId: string): Promise<void> {
  const id = createPairId(blockerId, blockedId);
  return deleteCountedDocument(db, { collectionName: 'blocks', id, userId: blockerId });
}
