import { getRefusalReason, type RefusalReason } from '@gleisfunk/domain';

import { getErrorCode, isConnectionError } from '../../services/firebase/errors';

/** Why an account action failed. Each value has a message under `account.failures`. */
export type AccountFailure =
  | 'emailMissing'
  | 'emailInvalid'
  | 'emailInUse'
  | 'passwordMissing'
  | 'passwordWeak'
  | 'passwordRejected'
  | 'passwordWrong'
  | 'credentialsWrong'
  | 'codeIncomplete'
  | 'codeInvalid'
  | 'accountDisabled'
  | 'sessionExpired'
  | 'tooManyAttempts'
  | 'unavailable'
  | 'offline'
  | 'signOutOffline'
  | 'unknown';

const FAILURES_BY_AUTH_CODE: Record<string, AccountFailure> = {
  'auth/missing-email': 'emailMissing',
  'auth/invalid-email': 'emailInvalid',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/missing-password': 'passwordMissing',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordRejected',
  // These share one message, so it does not reveal whether an address has an account.
  'auth/invalid-credential': 'credentialsWrong',
  'auth/user-not-found': 'credentialsWrong',
  'auth/wrong-password': 'credentialsWrong',
  'auth/invalid-custom-token': 'codeInvalid',
  'auth/user-disabled': 'accountDisabled',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/user-mismatch': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/admin-restricted-operation': 'unavailable',
  'auth/operation-not-allowed': 'unavailable',
  'auth/quota-exceeded': 'unavailable',
};

const FAILURES_BY_REFUSAL: Partial<Record<RefusalReason, AccountFailure>> = {
  invalidCode: 'codeInvalid',
  tooManyAttempts: 'tooManyAttempts',
  signInRequired: 'sessionExpired',
  accountRequired: 'sessionExpired',
  accountDeleted: 'sessionExpired',
};

export function getAccountFailure(error: unknown): AccountFailure {
  const refusalReason = getRefusalReason(error);
  if (refusalReason !== null) {
    return FAILURES_BY_REFUSAL[refusalReason] ?? 'unknown';
  }
  if (isConnectionError(error)) {
    return 'offline';
  }
  return FAILURES_BY_AUTH_CODE[getErrorCode(error) ?? ''] ?? 'unknown';
}
