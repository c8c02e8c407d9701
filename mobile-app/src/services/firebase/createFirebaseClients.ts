import { FUNCTIONS_REGION } from '@gleisfunk/domain';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../../ports';

/** `appName` separates the clients of several riders in one process. */
export function createFirebaseClients(
  options: FirebaseOptions,
  authPersistence: Persistence,
  appName = 'gleisfunk',
): FirebaseClients {
  const createApp = (name: string): FirebaseApp =>
    initializeApp(options, { name, automaticDataCollectionEnabled: false });
  const app = createApp(appName);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    replacedUserAuth: initializeAuth(createApp(`${appName}-replaced-user`), {
      persistence: authPersistence,
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
