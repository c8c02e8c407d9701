import { randomUUID } from 'node:crypto';

import { formatOrigin, getEmulatorAddresses, PROJECT_ID } from '@gleisfunk/dev/emulators/config';
import { FUNCTIONS_REGION } from '@gleisfunk/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { addCleanup } from '../../tests/support/cleanup';

/** Returns a signed-out client of the Auth and Functions emulators, without the app's code. */
export function createFunctionsClient() {
  const addresses = getEmulatorAddresses();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' }, randomUUID());
  addCleanup(() => deleteApp(app));
  const auth = getAuth(app);
  connectAuthEmulator(auth, formatOrigin(addresses.auth), { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, addresses.functions.host, addresses.functions.port);
  return {
    auth,
    callFunction: async (name: string, request?: unknown) =>
      (await httpsCallable(functions, name)(request)).data,
  };
}
