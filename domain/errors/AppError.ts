import type { ErrorCode } from '@/locales/types';

export type ErrorValues = Record<string, string | number>;

/**
 * An error that can be shown to the user. `code` is a translation key and `values` are its
 * interpolation values. Callables serialize both to the client.
 */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorValues = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'AppError';
  }
}

export const hasErrorCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof AppError && error.code === code;
