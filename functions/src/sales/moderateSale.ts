import type { Transaction } from 'firebase-admin/firestore';
import type { DeferredWrite } from '../core/documents';
import type { Server } from '../core/server';

export async function prepareSaleDecision(
  _server: Server,
  _tx: Transaction,
  _saleId: string,
  _status: 'counted' | 'voided',
): Promise<DeferredWrite | null> {
  return null;
}
