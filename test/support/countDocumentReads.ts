import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

// `DocumentReference.get` delegates to `Firestore.getAll`, so it is not listed.
const READ_METHODS = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
] as const;

/** Firestore bills an empty query as one read. */
function getReadCount(result: unknown): number {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

/** Returns the number of documents that the Admin SDK reads in this process during `task`. */
export async function countDocumentReads(task: () => Promise<unknown>): Promise<number> {
  let readCount = 0;
  const restoreCallbacks = READ_METHODS.map(([prototype, name]) => {
    const original = Reflect.get(prototype, name);
    Reflect.set(prototype, name, async function (this: unknown, ...args: unknown[]) {
      const result = await original.apply(this, args);
      readCount += getReadCount(result);
      return result;
    });
    return () => Reflect.set(prototype, name, original);
  });
  try {
    await task();
    return readCount;
  } finally {
    for (const restoreMethod of restoreCallbacks) restoreMethod();
  }
}
