import { buildTimeline } from './timeline';

const sentAt = new Date('2027-01-08T10:00:00Z');
const buildMessage = (id, overrides = {}) => ({
  id,
  kind: 'text',
  sentAt,
  isCommitted: true,
  ...overrides,
});
const buildUnsentMessage = (id, delivery = 'sending') => ({ id, createdAt: sentAt, delivery });

const describeTimeline = (messages, outbox) =>
  buildTimeline(messages, outbox, 'user').map(({ id, delivery }) => `${id} ${delivery}`);

test('unsent messages come before sent ones, newest first', () => {
  const outbox = [buildUnsentMessage('b', 'failed'), buildUnsentMessage('c')];
  expect(describeTimeline([buildMessage('a')], outbox)).toEqual([
    'c sending',
    'b failed',
    'a sent',
  ]);
});

test('a local write that is also in the outbox appears once, as sending', () => {
  const messages = [buildMessage('a', { isCommitted: false })];
  expect(describeTimeline(messages, [buildUnsentMessage('a')])).toEqual(['a sending']);
});

test('a message that was committed after its timeout appears once, as sent', () => {
  expect(describeTimeline([buildMessage('a')], [buildUnsentMessage('a', 'failed')])).toEqual([
    'a sent',
  ]);
});

test('an uncommitted offer is omitted', () => {
  expect(describeTimeline([buildMessage('a', { kind: 'offer', isCommitted: false })], [])).toEqual(
    [],
  );
});

test('a new day starts at midnight in Israel', () => {
  const times = ['2027-01-08T22:01:00Z', '2027-01-08T22:00:00Z', '2027-01-08T21:59:00Z'];
  const messages = times.map((time) => buildMessage(time, { sentAt: new Date(time) }));
  const items = buildTimeline(messages, [], 'user');
  expect(items.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
});
