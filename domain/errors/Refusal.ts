import type { ErrorCode } from '@/locales/types';

export type ErrorValues = Record<string, string | number>;

/**
 * A failure whose cause can be told to the user. The server throws it, and the app gets the same
 * one back. Its code is the key of its message, so every code has a translation.
 */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorValues = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'Refusal';
  }
}
