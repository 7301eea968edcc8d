import type { Firestore } from 'firebase-admin/firestore';
import type { Server } from '@/functions/src/core/server';

/** Simulates a crash: all transactions after the first `successCount` are rejected. */
export function createFailingServer(server: Server, successCount: number): Server {
  let transactionCount = 0;
  const db: Firestore = Object.create(server.db);
  db.runTransaction = async (updateFunction) => {
    transactionCount += 1;
    if (transactionCount > successCount) throw new Error('Simulated transaction failure.');
    return server.db.runTransaction(updateFunction);
  };
  return { ...server, db };
}
