import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { IsolatedBackend } from './IsolatedBackend';

/** Registers Jest hooks for a backend that is reset before each test. */
export function setUpIsolatedBackend(): IsolatedBackend {
  const backend = new IsolatedBackend();
  beforeAll(() => backend.open());
  beforeEach(() => backend.reset());
  afterAll(() => backend.close());
  return backend;
}
