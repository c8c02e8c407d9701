import { setImmediate as flushTasks } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';

import { waitForSession } from './waitForSession';

function createSession(signInFailure = null) {
  return createStore(() => ({ user: null, signInFailure, retrySignIn: jest.fn() }));
}

it('waits for an anonymous sign-in that is still running', async () => {
  const session = createSession();
  const handleResolution = jest.fn();
  void waitForSession(session).then(handleResolution);
  await flushTasks();
  expect(handleResolution).not.toHaveBeenCalled();

  session.setState({ user: { uid: 'rider' } });
  await flushTasks();

  expect(handleResolution).toHaveBeenCalled();
});

it('retries a failed sign-in and resolves if that fails too', async () => {
  const session = createSession('unreachable');

  const result = waitForSession(session);
  session.setState({ signInFailure: 'unreachable' });

  await expect(result).resolves.toBeUndefined();
  expect(session.getState().retrySignIn).toHaveBeenCalledTimes(1);
});
