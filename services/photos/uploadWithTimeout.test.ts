import { UPLOAD_IDLE_TIMEOUT_MS } from '@/domain/media/limits';
import { uploadWithTimeout } from './uploadWithTimeout';

jest.useFakeTimers();

/** Starts an upload against a store whose request the test settles. */
function startUpload() {
  let request;
  const media = {
    put: (_file, _path, { onProgress, signal }) =>
      new Promise((resolve, reject) => {
        request = { resolve, reject, onProgress, signal };
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  };
  const controller = new AbortController();
  const result = uploadWithTimeout(
    media,
    { uri: 'file:///photo.jpg', path: 'users/seller/photos/photo.jpg' },
    { onProgress() {}, signal: controller.signal },
  );
  return { request, controller, result };
}

test('an upload without progress times out', async () => {
  const { result } = startUpload();
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ code: 'sell.errors.upload.timeout' });
});

test('progress resets the timeout', async () => {
  const { request, result } = startUpload();
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
  request.onProgress(0.5);
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
  request.resolve('stored-url');
  await expect(result).resolves.toBe('stored-url');
});

test('an error from the store is reported as a failed upload', async () => {
  const { request, result } = startUpload();
  request.reject(new Error('Status 500'));
  await expect(result).rejects.toMatchObject({ code: 'sell.errors.upload.failed' });
});

test("the caller's signal aborts the request", async () => {
  const { request, controller, result } = startUpload();
  controller.abort();
  await expect(result).rejects.toThrow();
  expect(request.signal.aborted).toBe(true);
});
