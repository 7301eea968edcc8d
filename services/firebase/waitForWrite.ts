import { AppError } from '@/domain/errors/AppError';
import { SECOND } from '@/domain/time/durations';

const WRITE_TIMEOUT_MS = 15 * SECOND;

/**
 * Rejects if `write` exceeds the timeout, because a Firestore write never settles while the server
 * is unreachable. The write stays queued and can still be applied, so it must be idempotent.
 */
export function waitForWrite(write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('common.errors.unreachable')),
      WRITE_TIMEOUT_MS,
    );
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
