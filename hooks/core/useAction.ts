import { useRef, useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import { AppError } from '@/domain/errors/AppError';
import { loadLazyServices, type LazyServices } from './services';
import { useOnline } from './useOnline';

export interface Action<Args extends unknown[] = []> {
  /** Resolves to true on success and never rejects. Calls made while `busy` are ignored. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
  error: AppError | null;
  clearError(): void;
}

/** Tracks a user-initiated server request. Render its `error` or pass `onError`. */
export function useAction<Args extends unknown[] = []>(
  execute: (services: LazyServices, ...args: Args) => Promise<unknown>,
  onError?: (error: AppError) => void,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // A ref also blocks presses that occur before the next render.
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      if (!useOnline.getState()) throw new AppError('common.errors.offline');
      await execute(await loadLazyServices(), ...args);
      return true;
    } catch (cause) {
      const appError = toAppError(cause);
      setError(appError);
      onError?.(appError);
      return false;
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(null) };
}
