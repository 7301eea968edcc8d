import { AppError } from './AppError';

/** Converts `error` to an `AppError`. Unexpected errors are logged and get a generic code. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  console.error(error);
  return new AppError('common.errors.unknown', {}, { cause: error });
}
