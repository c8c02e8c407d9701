import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** Persists the anonymous user that a sign-in replaces in `auth`, until it is deleted. */
  replacedUserAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}
