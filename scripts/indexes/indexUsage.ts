import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PORTS } from '@/dev/stack/ports';
import { TEST_STACK_CONFIG } from '@/test/support/testStackConfig';
import type { Index } from './findMissingIndexes';

const USAGE_DIRECTORY = join(TEST_STACK_CONFIG.dataDir, 'index-usage');

interface UsageResponse {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

/** Saves the emulator's list of the indexes that queries in `projectId` would need in production. */
export async function recordIndexUsage(projectId: string): Promise<void> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://127.0.0.1:${PORTS.test.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage for ${projectId} returned ${response.status}.`);
  const { reports = [] }: UsageResponse = await response.json();
  const indexes = reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
  mkdirSync(USAGE_DIRECTORY, { recursive: true });
  writeFileSync(join(USAGE_DIRECTORY, `${projectId}.json`), JSON.stringify(indexes));
}

export function readIndexUsage(): Index[] {
  return readdirSync(USAGE_DIRECTORY).flatMap((name) =>
    JSON.parse(readFileSync(join(USAGE_DIRECTORY, name), 'utf8')),
  );
}
