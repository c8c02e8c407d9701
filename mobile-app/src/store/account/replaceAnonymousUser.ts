import { MINUTE_MS } from '@gleisfunk/domain';

import { createRetryTimer } from '../../services/createRetryTimer';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import {
  deleteReplacedUser,
  removeRetainedCredential,
  retainAnonymousUser,
} from '../../services/firebase/replacedUser';
import { runForEachUser, type SessionStore } from '../core/createSessionStore';
import type { StoreContext } from '../StoreContext';

/**
 * Runs `signIn` and leaves the anonymous user to `watchReplacedUser`. That user has no password,
 * so the rider could never return to it to delete its data.
 */
export async function replaceAnonymousUser(
  { firebase }: StoreContext,
  signIn: () => Promise<void>,
): Promise<void> {
  // Only one user can be retained, so an earlier one must be deleted first.
  await deleteReplacedUser(firebase);
  await retainAnonymousUser(firebase);
  await signIn();
}

/** Deletes the replaced user after a sign-in, or at a later start if the app ends before that. */
export function watchReplacedUser(context: StoreContext, session: SessionStore): void {
  const retryTimer = createRetryTimer(attemptDeletion, MINUTE_MS);
  let isDisposed = false;

  function attemptDeletion(): undefined {
    deleteReplacedUser(context.firebase).then(retryTimer.reset, (error: unknown) => {
      if (!isDisposed) {
        logUnlessConnectionError('Deleting the replaced anonymous user', error);
        retryTimer.schedule();
      }
    });
  }

  // After a failed sign-in, the retained user is a copy of the one that the rider has deleted.
  context.addDataEraser(() => removeRetainedCredential(context.firebase));
  context.addCleanup(runForEachUser(session, attemptDeletion));
  context.addCleanup(() => {
    isDisposed = true;
    retryTimer.reset();
  });
}
