import type { Listing } from '@/domain/listings/types';
import { createPairId } from '@/domain/storage/ids';
import { getBlocksCollection } from '../blocks/collections';
import type { Server } from '../core/server';

export async function hasBlockedSeller(
  { db }: Server,
  userId: string,
  { sellerId }: Listing,
): Promise<boolean> {
  return (await getBlocksCollection(db).doc(createPairId(userId, sellerId)).get()).exists;
}
