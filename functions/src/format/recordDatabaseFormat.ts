import type { Job } from '../core/area';
import { getCollection, readDocument } from '../core/documents';

/** Increment when stored documents need a migration, and add a fixture of the new version. */
export const DATABASE_FORMAT_VERSION = 1;

/** Writes `databaseFormat/current` if it is missing. Only a migration changes its `version`. */
export const recordDatabaseFormat: Job = {
  schedule: 'every day 03:30',
  run: ({ db }) =>
    db.runTransaction(async (tx) => {
      const ref = getCollection<{ version: number }>(db, 'databaseFormat').doc('current');
      if (!(await readDocument(ref, tx))) tx.create(ref, { version: DATABASE_FORMAT_VERSION });
    }),
};
