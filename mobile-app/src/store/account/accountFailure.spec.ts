import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';

import { TimeoutError } from '../../services/withTimeout';
import { getAccountFailure } from './accountFailure';

it.each([
  [AuthErrorCodes.INVALID_EMAIL, 'emailInvalid'],
  [AuthErrorCodes.EMAIL_EXISTS, 'emailInUse'],
  [AuthErrorCodes.CREDENTIAL_ALREADY_IN_USE, 'emailInUse'],
  [AuthErrorCodes.WEAK_PASSWORD, 'passwordWeak'],
  ['auth/password-does-not-meet-requirements', 'passwordRejected'],
  [AuthErrorCodes.INVALID_CUSTOM_TOKEN, 'codeInvalid'],
  [AuthErrorCodes.USER_DISABLED, 'accountDisabled'],
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN, 'sessionExpired'],
  [AuthErrorCodes.TOKEN_EXPIRED, 'sessionExpired'],
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'tooManyAttempts'],
  [AuthErrorCodes.OPERATION_NOT_ALLOWED, 'unavailable'],
  [AuthErrorCodes.ADMIN_ONLY_OPERATION, 'unavailable'],
  [AuthErrorCodes.NETWORK_REQUEST_FAILED, 'offline'],
  [AuthErrorCodes.INTERNAL_ERROR, 'unknown'],
])('maps %s to %s', (code, expectedFailure) => {
  expect(getAccountFailure(new FirebaseError(code, 'message'))).toBe(expectedFailure);
});

it.each([
  AuthErrorCodes.INVALID_LOGIN_CREDENTIALS,
  AuthErrorCodes.USER_DELETED,
  AuthErrorCodes.INVALID_PASSWORD,
])('does not reveal by %s whether an address has an account', (code) => {
  expect(getAccountFailure(new FirebaseError(code, 'message'))).toBe('credentialsWrong');
});

it.each([
  ['invalidCode', 'codeInvalid'],
  ['tooManyAttempts', 'tooManyAttempts'],
  ['accountDeleted', 'sessionExpired'],
  ['invalidRequest', 'unknown'],
])('maps the refusal %s to %s', (reason, expectedFailure) => {
  expect(getAccountFailure({ details: { reason } })).toBe(expectedFailure);
});

it('treats a timeout as offline', () => {
  expect(getAccountFailure(new TimeoutError())).toBe('offline');
});
