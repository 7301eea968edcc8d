import { FirebaseError } from 'firebase/app';
import { type ErrorValues, AppError } from '@/domain/errors/AppError';
import type { ErrorCode } from '@/locales/types';

const CODES: Record<string, ErrorCode> = {
  'permission-denied': 'common.errors.forbidden',
  'not-found': 'common.errors.notFound',
  unavailable: 'common.errors.unreachable',
  'deadline-exceeded': 'common.errors.unreachable',
  // The SDK reports a network failure as `internal`.
  'functions/internal': 'common.errors.unreachable',
  'functions/unavailable': 'common.errors.unreachable',
  'functions/deadline-exceeded': 'common.errors.unreachable',
  'functions/unauthenticated': 'common.errors.signedOut',
  'auth/network-request-failed': 'common.errors.unreachable',
  // Production returns `invalid-credential` for both a wrong email and a wrong password.
  'auth/invalid-credential': 'account.errors.wrongCredentials',
  'auth/wrong-password': 'account.errors.wrongCredentials',
  'auth/user-not-found': 'account.errors.wrongCredentials',
  'auth/email-already-in-use': 'account.errors.emailTaken',
  'auth/invalid-email': 'account.errors.email',
  'auth/weak-password': 'account.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'account.errors.weakPassword',
  'auth/too-many-requests': 'account.errors.tooManyTries',
  'auth/quota-exceeded': 'account.errors.tooManyTries',
  'auth/expired-action-code': 'account.errors.linkExpired',
  'auth/invalid-action-code': 'account.errors.linkExpired',
  'auth/user-disabled': 'common.errors.suspended',
  'auth/user-token-expired': 'common.errors.signedOut',
};

/** Maps known Firebase error codes to `AppError`. Returns other errors unchanged. */
export function mapFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const { details } = error as { details?: { code?: ErrorCode; values?: ErrorValues } };
  const code = details?.code ?? CODES[error.code];
  return code ? new AppError(code, details?.values, { cause: error }) : error;
}

/** Rejection handler for Firebase SDK calls. */
export function rethrowFirebaseError(error: unknown): never {
  throw mapFirebaseError(error);
}
