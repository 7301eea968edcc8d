import { readFileSync } from 'node:fs';
import type { CallName } from '@/domain/api/calls';
import { callables } from '@/functions/src/registry';
import { findCollectionsInRules } from '../../support/findCollectionNames';
import { getCollectionName } from '../../support/readAllStoredData';
import { AccessFixture, COLLECTION_NAMES } from './AccessFixture';
import { CALLABLE_ACCESS, DOCUMENT_ACCESS, isExpectedToPass } from './accessTable';
import { ACTORS } from './actors';
import { isCallAllowed } from './calls';
import { INVALID_ACCOUNT_WRITES } from './invalidAccountWrites';
import { INVALID_CHAT_WRITES } from './invalidChatWrites';
import { STALE_ROLE_READS } from './staleRoleReads';

const TABLE_PATHS = Object.keys(DOCUMENT_ACCESS);
const INVALID_WRITES = { ...INVALID_ACCOUNT_WRITES, ...INVALID_CHAT_WRITES };

const fixture = new AccessFixture();
beforeAll(() => fixture.open());
afterAll(() => fixture.backend.close());

/** Sends the requests that should change no document concurrently, and then the others in turn. */
async function findAllowedOperations(requests, expectedOperations: string[]) {
  const allowedOperations = new Set<string>();
  async function tryOperation(operation: string) {
    if (await fixture.isAllowed(requests[operation])) allowedOperations.add(operation);
  }
  const isSequential = (operation: string) =>
    expectedOperations.includes(operation) || 'preconditions' in requests[operation];

  const operations = Object.keys(requests);
  await Promise.all(operations.filter((operation) => !isSequential(operation)).map(tryOperation));
  for (const operation of operations.filter(isSequential)) await tryOperation(operation);
  return allowedOperations;
}

describe('the access table', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const tableCollections = TABLE_PATHS.map(getCollectionName);

  test('has a row for each collection in DATA_INVENTORY', () => {
    expect(new Set(tableCollections)).toEqual(new Set(COLLECTION_NAMES));
  });

  test('has a row for each collection in the rules', () => {
    expect(tableCollections).toEqual(expect.arrayContaining(findCollectionsInRules(rules)));
  });

  test('has a row for each fixed document path in the rules', () => {
    const fixedPaths = [...rules.matchAll(/match (\/\w+\/\w+) /g)].map(([, path]) => path);
    const hasRow = (fixedPath) => TABLE_PATHS.some((path) => `/${path}`.endsWith(fixedPath));
    expect(fixedPaths.filter((path) => !hasRow(path))).toEqual([]);
  });

  test('has a row for each callable', () => {
    expect(Object.keys(CALLABLE_ACCESS).sort()).toEqual(Object.keys(callables).sort());
  });
});

describe.each(Object.keys(ACTORS))('%s', (actorName) => {
  beforeAll(() => fixture.selectActor(actorName));

  test.each(TABLE_PATHS)('is allowed exactly the listed operations on %s', async (path) => {
    const requests = fixture.getRequests(path);
    const expectedOperations = Object.keys({ ...requests, ...DOCUMENT_ACCESS[path] }).filter(
      (operation) => isExpectedToPass(path, operation, actorName),
    );
    const allowedOperations = await findAllowedOperations(requests, expectedOperations);
    expect(allowedOperations).toEqual(new Set(expectedOperations));
  });

  test.each(Object.keys(CALLABLE_ACCESS))('can call %s only if listed', async (name: CallName) => {
    const isAllowed = await isCallAllowed(fixture.backend, actorName, name);
    if (isAllowed) await fixture.restoreAllDocuments();
    expect(isAllowed).toBe(CALLABLE_ACCESS[name].includes(actorName));
  });
});

describe.each(Object.keys(INVALID_WRITES))("the owner's write to %s", (collectionName) => {
  beforeAll(() => fixture.selectActor('owner'));

  test.each(Object.entries(INVALID_WRITES[collectionName]))(
    'is denied with %s',
    async (_defect, request) => {
      expect(await fixture.isAllowed(request)).toBe(false);
    },
  );
});

test.each(STALE_ROLE_READS)('$description cannot read a report', async ({ actorName, request }) => {
  await fixture.selectActor(actorName);
  expect(await fixture.isAllowed(request)).toBe(false);
});
