import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getStackEnvironment } from '@/dev/stack/stackConfig';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();

const runOperator = (...args) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/operator/index.ts', ...args, '--project', backend.projectId],
    { env: { ...process.env, ...getStackEnvironment(backend.stackConfig) } },
  );

test.each([
  ['grant-moderator', 'user', 'moderator'],
  ['revoke-moderator', 'moderator', 'user'],
])('%s sets the role in the profile and the claim', async (command, role, expectedRole) => {
  const user = await backend.createUser({ role });
  await runOperator(command, user.email);
  expect((await backend.readDocument(`users/${user.id}`)).role).toBe(expectedRole);
  expect((await backend.server.auth.getUser(user.id)).customClaims).toEqual({ role: expectedRole });
});

test('set-euro-rate stores the rate', async () => {
  await runOperator('set-euro-rate', '3.95');
  expect(await backend.readCollection('rates')).toMatchObject([{ ilsPerEuro: 3.95 }]);
});

test('delete-account requests the deletion', async () => {
  const user = await backend.createUser();
  await runOperator('delete-account', user.email);
  expect(await backend.readCollection('deletions')).toMatchObject([{ id: user.id }]);
});

test.each([
  ['grant-moderator', 'nobody@mahog.test', 'No account has the email "nobody@mahog.test".'],
  ['set-euro-rate', '3,95', 'RATE must be a decimal number'],
  ['set-euro-rate', '395', 'but was 395'],
])('%s %s exits with an error that names the cause', async (command, argument, expectedMessage) => {
  await expect(runOperator(command, argument)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
