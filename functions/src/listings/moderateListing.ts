import type { Transaction } from 'firebase-admin/firestore';
import type { DeferredWrite } from '../core/documents';
import type { Server } from '../core/server';

export async function prepareRevisionDecision(
  _server: Server,
  _tx: Transaction,
  _decision: { listingId: string; revision: number; approved: boolean; reason: string },
): Promise<DeferredWrite | null> {
  return null;
}
export async function prepareListingRemoval(
  _server: Server,
  _tx: Transaction,
  _listingId: string,
  _reason: string,
): Promise<DeferredWrite | null> {
  return null;
}
export async function prepareListingRestore(
  _server: Server,
  _tx: Transaction,
  _listingId: string,
): Promise<DeferredWrite | null> {
  return null;
}
export async function syncSellerVisibility(_server: Server, _sellerId: string): Promise<void> {}
