import { jest } from '@jest/globals';

// On a busy machine, the emulator's lock timeouts can fail a test of concurrent transactions.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
