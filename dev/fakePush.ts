import type { PushGateway, PushMessage, Unsubscribe } from '@gleisfunk/mobile-app/src/ports';
import { logError, runInBackground } from '@gleisfunk/mobile-app/src/services/logError';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import type { Address } from './emulators/config';
import { createEmitter } from './fakes/createEmitter';
import { FAKE_PUSH_COLLECTION } from './functions/fakePushCollection';

type RegistrationOutcome = 'token' | 'noToken' | 'failure';

export interface FakePushGateway extends PushGateway {
  /** The token that `register` returns. Assign another value to simulate a rotation. */
  token: string;
  /** Every message that was sent to this device, oldest first. */
  readonly sends: PushMessage[];
  setRegistrationOutcome(outcome: RegistrationOutcome): void;
  fireMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  let registrationOutcome: RegistrationOutcome = 'token';

  const gateway: FakePushGateway = {
    token: `fake-push-${Math.random().toString(36).slice(2)}`,
    sends: [],
    async register() {
      if (registrationOutcome === 'failure') {
        throw new Error('Push registration failed because registrationOutcome is "failure"');
      }
      return registrationOutcome === 'token' ? gateway.token : null;
    },
    onMessage: messages.subscribe,
    setRegistrationOutcome(outcome) {
      registrationOutcome = outcome;
    },
    fireMessage(message) {
      gateway.sends.push(message);
      messages.emit(message);
    },
  };
  return gateway;
}

/** Fires on `gateway` each send that the functions' fake sender records for its token. */
export function connectToFakeSender(
  gateway: FakePushGateway,
  projectId: string,
  firestoreAddress: Address,
): Unsubscribe {
  const app = initializeApp({ projectId }, gateway.token);
  const firestore = getFirestore(app);
  // No rule allows the collection, so this client uses the emulator's administrator token.
  connectFirestoreEmulator(firestore, firestoreAddress.host, firestoreAddress.port, {
    mockUserToken: 'owner',
  });

  const unsubscribe = onSnapshot(
    query(collection(firestore, FAKE_PUSH_COLLECTION), where('token', '==', gateway.token)),
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'added') {
          gateway.fireMessage(change.doc.get('payload') as PushMessage);
        }
      }
    },
    (error) => logError('Listening to fake push messages', error),
  );
  return () => {
    unsubscribe();
    runInBackground('Closing the fake push client', deleteApp(app));
  };
}
