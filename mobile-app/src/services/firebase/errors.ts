import { FirebaseError } from 'firebase/app';

import { logError } from '../logError';
import { TimeoutError } from '../withTimeout';

/** The Functions SDK reports a failed `fetch` as `functions/internal`. */
const CONNECTION_ERROR_CODES = new Set([
  'auth/network-request-failed',
  'auth/timeout',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'cancelled',
  'deadline-exceeded',
  'unavailable',
]);

export function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof TimeoutError || CONNECTION_ERROR_CODES.has(getErrorCode(error) ?? '');
}

/** For an operation that is repeated on reconnect, where a connection error is expected. */
export function logUnlessConnectionError(operation: string, error: unknown): void {
  if (!isConnectionError(error)) {
    logError(operation, error);
  }
}
