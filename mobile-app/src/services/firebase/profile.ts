import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  profileSchema,
  type Profile,
  type ProfilePreferences,
} from '@gleisfunk/domain';
import {
  doc,
  onSnapshot,
  runTransaction,
  updateDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../ports';
import { logError } from '../logError';
import { withTimeout } from '../withTimeout';
import { getErrorCode } from './errors';

const TIMEOUT_MS = 10_000;

function getProfileReference(firestore: Firestore, uid: string): DocumentReference {
  return doc(firestore, COLLECTIONS.profiles, uid);
}

/** Returns the stored profile, and stores `initialProfile` first if there is none. */
export function fetchOrCreateProfile(
  firestore: Firestore,
  uid: string,
  initialProfile: Profile,
): Promise<Profile> {
  const reference = getProfileReference(firestore, uid);
  const result = commitProfile(reference, initialProfile).catch((error: unknown) => {
    // An HTTP client resends a commit when its connection closes before the response.
    if (getErrorCode(error) !== 'already-exists') {
      throw error;
    }
    return commitProfile(reference, initialProfile);
  });
  return withTimeout(result, TIMEOUT_MS);
}

function commitProfile(reference: DocumentReference, initialProfile: Profile): Promise<Profile> {
  return runTransaction(
    reference.firestore,
    async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (snapshot.exists()) {
        return profileSchema.parse(snapshot.data());
      }
      transaction.set(reference, { ...initialProfile, schemaVersion: DOCUMENT_SCHEMA_VERSION });
      return initialProfile;
    },
    { maxAttempts: 1 },
  );
}

/** `listener` receives `null` if the server has no profile for `uid`. */
export function subscribeToProfile(
  firestore: Firestore,
  uid: string,
  listener: (profile: Profile | null) => void,
): Unsubscribe {
  return onSnapshot(
    getProfileReference(firestore, uid),
    (snapshot) => {
      if (snapshot.exists()) {
        listener(profileSchema.parse(snapshot.data()));
      } else if (!snapshot.metadata.fromCache) {
        listener(null);
      }
    },
    (error) => logError('Listening to the profile', error),
  );
}

/** Offline, the promise stays pending until the SDK has delivered the write. */
export function updateProfilePreferences(
  firestore: Firestore,
  uid: string,
  changes: Partial<ProfilePreferences>,
): Promise<void> {
  return updateDoc(getProfileReference(firestore, uid), changes);
}
