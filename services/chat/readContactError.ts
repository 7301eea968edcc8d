import { doc, type Firestore } from 'firebase/firestore';
import type { User } from '@/domain/account/types';
import { findContactError } from '@/domain/chat/contact';
import { getCounterpartId, type Parties } from '@/domain/chat/parties';
import { getBlockRef } from '../blocks/blockDocuments';
import { readDocument } from '../firebase/documents';

/** Explains a denied write: resolves to the reason why `userId` cannot contact the counterpart. */
export async function readContactError(db: Firestore, parties: Parties, userId: string) {
  const counterpartId = getCounterpartId(parties, userId);
  const [counterpart, ownBlock, counterpartBlock] = await Promise.all([
    readDocument<User>(doc(db, 'users', counterpartId)),
    readDocument(getBlockRef(db, userId, counterpartId)),
    readDocument(getBlockRef(db, counterpartId, userId)),
  ]);
  return findContactError({
    counterpart,
    isBlockedByUser: ownBlock !== null,
    isBlockedByCounterpart: counterpartBlock !== null,
  });
}
