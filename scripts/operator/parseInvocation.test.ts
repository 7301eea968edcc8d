import { parseInvocation } from './parseInvocation';

const GRANT_ARGS = ['grant-moderator', 'desk@mahog.test'];

test('parses the command, its argument and the project', () => {
  expect(parseInvocation([...GRANT_ARGS, '--project', 'mahog'], {})).toMatchObject({
    command: { name: 'grant-moderator' },
    argument: 'desk@mahog.test',
    projectId: 'mahog',
  });
});

test.each([[[]], [['--help']]])('%j requests the usage text', (args) => {
  expect(parseInvocation(args, {})).toBeNull();
});

test.each([
  [['promote', 'desk@mahog.test'], 'Unknown command "promote"'],
  [['grant-moderator'], 'exactly one argument: EMAIL'],
  [['set-euro-rate', '3', '95'], 'exactly one argument: RATE'],
  [GRANT_ARGS, '--project PROJECT_ID is required'],
  [[...GRANT_ARGS, '--force'], "Unknown option '--force'"],
  [[...GRANT_ARGS, '--project', 'demo-mahog'], 'Set FIRESTORE_EMULATOR_HOST and'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseInvocation(args, {})).toThrow(expectedMessage);
});

test('rejects an environment that selects only one emulator', () => {
  const environment = { FIRESTORE_EMULATOR_HOST: 'localhost:8080' };
  expect(() => parseInvocation([...GRANT_ARGS, '--project', 'mahog'], environment)).toThrow(
    'Set FIREBASE_AUTH_EMULATOR_HOST',
  );
});
