import type { RefusalReason } from '@gleisfunk/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  signInRequired: 'unauthenticated',
  accountRequired: 'permission-denied',
  moderatorRequired: 'permission-denied',
  accountDeleted: 'permission-denied',
  reportNotFound: 'not-found',
  notAuthor: 'permission-denied',
  reportEnded: 'failed-precondition',
  alreadyReviewed: 'failed-precondition',
  invalidCode: 'not-found',
  tooManyAttempts: 'resource-exhausted',
  invalidNotice: 'invalid-argument',
  usageQuotaExceeded: 'resource-exhausted',
};

/** `message` is for developers; the app translates `reason`. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
