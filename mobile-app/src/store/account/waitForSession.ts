import type { SessionStore } from '../core/createSessionStore';

/**
 * Resolves when `session` has a user or has failed to create one. An account change must wait for
 * this: an anonymous sign-in that completes later would replace the account.
 */
export async function waitForSession(session: SessionStore): Promise<void> {
  if (session.getState().user !== null) {
    return;
  }
  await new Promise<void>((resolve) => {
    const unsubscribe = session.subscribe(({ user, signInFailure }) => {
      if (user !== null || signInFailure !== null) {
        unsubscribe();
        resolve();
      }
    });
    session.getState().retrySignIn();
  });
}
