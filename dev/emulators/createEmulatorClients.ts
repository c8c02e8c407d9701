import { FUNCTIONS_REGION } from '@gleisfunk/domain';
import type { FirebaseClients } from '@gleisfunk/mobile-app/src/ports';
import { createFirebaseClients } from '@gleisfunk/mobile-app/src/services/firebase/createFirebaseClients';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { formatOrigin, PROJECT_ID, type EmulatorProject } from './config';

export interface EmulatorClientOptions extends EmulatorProject {
  /** Distinguishes the riders of one process or browser. */
  appName: string;
  persistence: Persistence;
}

export function createEmulatorClients(options: EmulatorClientOptions): FirebaseClients {
  const { appName, projectId, addresses, persistence } = options;
  const firebaseOptions = { projectId, apiKey: 'emulator' };
  const { auth, replacedUserAuth, firestore } = createFirebaseClients(
    firebaseOptions,
    persistence,
    appName,
  );
  for (const instance of [auth, replacedUserAuth]) {
    connectAuthEmulator(instance, formatOrigin(addresses.auth), { disableWarnings: true });
  }
  connectFirestoreEmulator(firestore, addresses.firestore.host, addresses.firestore.port);

  // connectFunctionsEmulator would put `projectId` in the path, where no functions are served.
  const functionsUrl = `${formatOrigin(addresses.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  return { auth, replacedUserAuth, firestore, functions: getFunctions(auth.app, functionsUrl) };
}
