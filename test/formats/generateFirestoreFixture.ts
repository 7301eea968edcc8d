// Writes the fixtures of the current database format. Run it once per version, with the test
// emulators running: node --import tsx test/formats/generateFirestoreFixture.ts
import { writeFileSync } from 'node:fs';
import { DATABASE_FORMAT_VERSION } from '@/functions/src/format/recordDatabaseFormat';
import { createActiveAccount } from '../support/createActiveAccount';
import { IsolatedBackend } from '../support/IsolatedBackend';
import { exportDocuments } from './firestoreFixture';

/** Fails if the file exists, because a released fixture must never change. */
const writeFixture = (name: string, json: string) =>
  writeFileSync(`test/formats/${name}.v${DATABASE_FORMAT_VERSION}.json`, json, { flag: 'wx' });

async function generateFixtures(backend: IsolatedBackend) {
  await backend.open();
  const records = await createActiveAccount(backend);
  const dataExport = await backend.callFunction(records.user, 'exportUserData', null);
  // No trigger is delivered, so this deletion is stored as unfinished.
  const deletedUser = await backend.createUser();
  await backend.callFunction(deletedUser, 'deleteAccount', { userId: deletedUser.id });

  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  const documents = await exportDocuments(backend.db);
  writeFixture('firestore', JSON.stringify({ generatedAt: new Date(), ids, documents }));
  writeFixture('dataExport', dataExport.json);
}

const backend = new IsolatedBackend();
void generateFixtures(backend).finally(() => backend.close());
