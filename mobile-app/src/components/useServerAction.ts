import { useState } from 'react';

import type { MessageKey } from '../i18n/translator';
import { useTranslation } from '../i18n/useTranslation';
import { playHaptic } from '../theme';

interface ServerAction {
  isPending: boolean;
  /** The translated reason why the last attempt failed. */
  failure: string | null;
  /** `action` resolves to `null` on success, and otherwise to the key of a failure message. */
  runAction(action: () => Promise<MessageKey | null>, onSuccess?: () => void): void;
  clearFailure(): void;
}

/** Tracks the progress and the failure of an action that waits for the server. */
export function useServerAction(): ServerAction {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failureKey, setFailureKey] = useState<MessageKey | null>(null);

  return {
    isPending,
    failure: failureKey && t(failureKey),
    runAction(action, onSuccess) {
      setIsPending(true);
      setFailureKey(null);
      void action().then((messageKey) => {
        setIsPending(false);
        setFailureKey(messageKey);
        if (messageKey === null) {
          onSuccess?.();
        } else {
          playHaptic('error');
        }
      });
    },
    clearFailure: () => setFailureKey(null),
  };
}
