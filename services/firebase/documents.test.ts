import { onSnapshot } from 'firebase/firestore';
import { watchQuery } from './documents';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => () => undefined) }));
jest.useFakeTimers();

const buildSnapshot = (fromCache, docs = ['listing1']) => ({
  empty: docs.length === 0,
  docs,
  metadata: { fromCache },
});

function startWatching() {
  const observer = { next: jest.fn(), error: jest.fn() };
  const unsubscribe = watchQuery({}, observer, (item) => item);
  const [, , snapshotObserver] = onSnapshot.mock.lastCall;
  return { observer, unsubscribe, emitSnapshot: snapshotObserver.next };
}

test('a partial result from the cache times out as unreachable', () => {
  const { observer, emitSnapshot } = startWatching();
  emitSnapshot(buildSnapshot(true));
  jest.runAllTimers();
  expect(observer.next).not.toHaveBeenCalled();
  expect(observer.error.mock.calls).toMatchObject([[{ code: 'common.errors.unreachable' }]]);
});

test('an empty result from the cache is not an error before the timeout', () => {
  const { observer, emitSnapshot } = startWatching();
  emitSnapshot(buildSnapshot(true, []));
  expect(observer.error).not.toHaveBeenCalled();
});

test('a server snapshot is still emitted after the timeout', () => {
  const { observer, emitSnapshot } = startWatching();
  jest.runAllTimers();
  emitSnapshot(buildSnapshot(false));
  expect(observer.next).toHaveBeenCalledWith(['listing1']);
});

test('a server snapshot cancels the timeout', () => {
  const { observer, emitSnapshot } = startWatching();
  emitSnapshot(buildSnapshot(false));
  jest.runAllTimers();
  expect(observer.error).not.toHaveBeenCalled();
});

test('unsubscribing cancels the timeout', () => {
  const { observer, unsubscribe } = startWatching();
  unsubscribe();
  jest.runAllTimers();
  expect(observer.error).not.toHaveBeenCalled();
});
