import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_INVENTORY } from '@/functions/src/privacy/dataInventory';
import { createActiveAccount } from '../support/createActiveAccount';
import { getCollectionName, readAllDocuments } from '../support/readAllStoredData';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';
import { findCollectionsInCode, findCollectionsInRules } from '../support/findCollectionNames';

const backend = setUpIsolatedBackend();
const listedNames = new Set(DATA_INVENTORY.map(({ collection }) => collection));
const findUnlistedNames = (names) => names.filter((name) => !listedNames.has(name));

const findCollectionsInDirectory = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .flatMap((path) => findCollectionsInCode(readFileSync(join(directory, path), 'utf8')));

describe('DATA_INVENTORY', () => {
  test('lists exactly the collections in the server code', () => {
    expect(new Set(findCollectionsInDirectory('functions/src'))).toEqual(listedNames);
  });

  test.each(['services', 'scripts/operator'])('lists every collection in %s', (directory) => {
    expect(findUnlistedNames(findCollectionsInDirectory(directory))).toEqual([]);
  });

  test('lists every collection in the rules', () => {
    const names = findCollectionsInRules(readFileSync('firestore.rules', 'utf8'));
    expect(findUnlistedNames(names)).toEqual([]);
  });

  test('lists exactly the collections that the deletion tests fill', async () => {
    const { user } = await createActiveAccount(backend);
    await backend.callFunction(user, 'deleteAccount', { userId: user.id });
    const documents = await readAllDocuments(backend.db);
    expect(new Set(documents.map(({ path }) => getCollectionName(path)))).toEqual(listedNames);
  });
});

test.each([
  ["getCollection<Note>(db, 'notes').doc('current')", ['notes']],
  ['getCollection<Note>(server.db, `users/${id}/notes`)', ['users', 'notes']],
  ["getCollectionGroup(db, 'notes')", ['notes']],
  ["userRef.collection('notes')", ['notes']],
  ['db.doc(`notes/${id}`)', ['notes']],
  ["doc(db, 'users', getId(user), 'notes', 'first')", ['users', 'notes']],
  ["const NAME = 'notes'; collection(db, NAME)", ['notes']],
])('findCollectionsInCode parses %s', (code, expectedNames) => {
  expect(findCollectionsInCode(code)).toEqual(expectedNames);
});

test.each(['match /notes/{id} {', 'match /notes/current {', 'match /{parent=**}/notes/{id} {'])(
  'findCollectionsInRules parses %s',
  (rules) => {
    expect(findCollectionsInRules(rules)).toEqual(['notes']);
  },
);
