import type { Firestore } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_DETAILS = 'Transaction is invalid or closed.';

/**
 * Makes `db` repeat, once, a transaction that the emulator closed during lock contention. The SDK
 * retries the equivalent error of production, which it recognizes by a different message.
 */
export function retryClosedTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (updateFunction, options) =>
    runTransaction(updateFunction, options).catch((error) => {
      if (error.details !== CLOSED_TRANSACTION_DETAILS) throw error;
      return runTransaction(updateFunction, options);
    });
}
