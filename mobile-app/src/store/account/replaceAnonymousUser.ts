import { MINUTE_MS } from '@gleisfunk/domain';

import { createRetryTimer } from '../../services/createRetryTimer';
import { prepareAnonymousUserDeletion } from '../../services/firebase/account';
import { isConnectionError } from '../../services/firebase/errors';
import { logError } from '../../services/logError';
import type { StoreContext } from '../StoreContext';

/**
 * Runs `signIn`, then deletes the anonymous user in the background. That user has no credentials,
 * so the rider could never return to it to delete its data.
 */
export async function replaceAnonymousUser(
  context: StoreContext,
  signIn: () => Promise<void>,
): Promise<void> {
  const deleteAnonymousUser = prepareAnonymousUserDeletion(context.firebase);
  await signIn();

  const retryTimer = createRetryTimer(attemptDeletion, MINUTE_MS);
  let isDisposed = false;

  function attemptDeletion(): void {
    deleteAnonymousUser().catch((error: unknown) => {
      if (!isConnectionError(error)) {
        logError('Deleting the replaced anonymous user', error);
      } else if (!isDisposed) {
        retryTimer.schedule();
      }
    });
  }

  context.addCleanup(() => {
    isDisposed = true;
    retryTimer.reset();
  });
  attemptDeletion();
}
