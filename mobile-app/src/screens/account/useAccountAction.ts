import { SIGN_IN_CODE_LENGTH } from '@gleisfunk/domain';
import { useRef, useState } from 'react';

import type { Translate } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import type { AccountFailure } from '../../store/account/accountFailure';
import type { AccountResult } from '../../store/account/createAccountStore';
import { MIN_PASSWORD_LENGTH } from '../../store/account/credentials';
import { playHaptic } from '../../theme';

/** `form` is the notice for a failure that belongs to no field. */
type ErrorLocation = 'email' | 'password' | 'code' | 'form';

const FIELDS_BY_FAILURE: Partial<Record<AccountFailure, ErrorLocation>> = {
  emailMissing: 'email',
  emailInvalid: 'email',
  emailInUse: 'email',
  passwordMissing: 'password',
  passwordWeak: 'password',
  passwordRejected: 'password',
  passwordWrong: 'password',
  credentialsWrong: 'password',
  codeIncomplete: 'code',
  codeInvalid: 'code',
};

export interface AccountAction {
  isRunning: boolean;
  /** Holds at most one message. */
  errors: Partial<Record<ErrorLocation, string>>;
  /** Resolves to `true` on success. A call during an earlier one does nothing. */
  runAction(action: () => AccountResult): Promise<boolean>;
  clearErrors(): void;
}

export function formatAccountFailure(failure: AccountFailure, t: Translate): string {
  return t(`account.failures.${failure}`, {
    minLength: MIN_PASSWORD_LENGTH,
    codeLength: SIGN_IN_CODE_LENGTH,
  });
}

/** Tracks the progress and the failure of a form's account action. */
export function useAccountAction(): AccountAction {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(action: () => AccountResult): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    const result = await action();
    isRunningRef.current = false;
    setIsRunning(false);
    setFailure(result);
    if (result !== null) {
      playHaptic('error');
    }
    return result === null;
  }

  const errors =
    failure === null
      ? {}
      : { [FIELDS_BY_FAILURE[failure] ?? 'form']: formatAccountFailure(failure, t) };
  return { isRunning, errors, runAction, clearErrors: () => setFailure(null) };
}
