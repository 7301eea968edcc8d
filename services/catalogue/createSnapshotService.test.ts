import { createSnapshotService } from './createSnapshotService';

jest.mock('../device/largeCache', () => ({}));
jest.useFakeTimers();

const service = createSnapshotService({ functionsUrl: 'https://functions.mahog.test' });

const waitForAbort = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

test.each([
  ['first page', () => service.downloadFirstPage()],
  ['full snapshot', () => service.downloadFullSnapshot({ asOf: new Date() })],
])('a %s request without a response times out as unreachable', async (_name, startDownload) => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(waitForAbort);
  const download = startDownload();
  jest.runAllTimers();
  await expect(download).rejects.toMatchObject({ code: 'common.errors.unreachable' });
});
