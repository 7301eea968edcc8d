import { PROJECT_ID } from '@/dev/stack/ports';
import indexConfig from '../../firestore.indexes.json';
import { findMissingIndexes } from './findMissingIndexes';
import { readIndexUsage, recordIndexUsage } from './indexUsage';

/** Throws if the tests ran a query that production would reject for lack of an index. */
export async function checkIndexes(): Promise<void> {
  await recordIndexUsage(PROJECT_ID);
  const missingIndexes = findMissingIndexes(readIndexUsage(), indexConfig);
  if (missingIndexes.length === 0) return;
  const lines = missingIndexes.map((index) => JSON.stringify(index)).join('\n');
  throw new Error(
    `Add these to firestore.indexes.json (single-field ones under "fieldOverrides"):\n${lines}`,
  );
}
