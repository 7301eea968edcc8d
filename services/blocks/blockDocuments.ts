import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { createPairId } from '@/domain/storage/ids';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';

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
  const block = { blockerId, blockedId, createdAt: serverTimestamp() };
  return setDoc(getBlockRef(db, blockerId, blockedId), block).catch(rethrowFirebaseError);
}

export const unblockUser = (db: Firestore, blockerId: string, blockedId: string): Promise<void> =>
  deleteDoc(getBlockRef(db, blockerId, blockedId)).catch(rethrowFirebaseError);
