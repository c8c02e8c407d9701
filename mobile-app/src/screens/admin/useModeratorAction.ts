import { useState } from 'react';

import type { MessageKey } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import { playHaptic } from '../../theme';

interface ModeratorAction {
  isPending: boolean;
  /** The translated reason why the last attempt failed. */
  failure: string | null;
  /** Runs an action of the moderation store, and calls `onSuccess` if it succeeds. */
  runAction(action: () => Promise<MessageKey | null>, onSuccess?: () => void): void;
  clearFailure(): void;
}

export function useModeratorAction(): ModeratorAction {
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
