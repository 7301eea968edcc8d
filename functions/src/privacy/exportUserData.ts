import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { EXPORT_RATE_LIMIT } from '@/domain/privacy/limits';
import { withDates } from '@/domain/storage/withDates';
import type { Callable } from '../core/area';
import { spendQuota } from '../core/quota';
import { DATABASE_FORMAT_VERSION } from '../format/recordDatabaseFormat';
import { DATA_INVENTORY } from './dataInventory';

/** Returns the exported documents of `userId`, keyed by collection name. */
async function readUserData(db: Firestore, userId: string) {
  const userData: Record<string, unknown[]> = {};
  for (const { collection, select, exportedFields } of DATA_INVENTORY) {
    if (!select || !exportedFields) continue;
    const documents = userData[collection] ?? [];
    for (const query of await select(db, collection, userId)) {
      const projection = exportedFields === 'all' ? query : query.select(...exportedFields);
      for (const snapshot of (await projection.get()).docs)
        documents.push(withDates({ id: snapshot.id, ...snapshot.data() }));
    }
    userData[collection] = documents;
  }
  return userData;
}

export const exportUserData: Callable<'exportUserData'> = {
  access: 'member',
  input: z.null(),
  async run(server, caller) {
    await spendQuota(server, caller.id, EXPORT_RATE_LIMIT);
    const userData = await readUserData(server.db, caller.id);
    const header = { formatVersion: DATABASE_FORMAT_VERSION, exportedAt: server.now() };
    return { json: JSON.stringify({ ...header, ...userData }, null, 2) };
  },
};
