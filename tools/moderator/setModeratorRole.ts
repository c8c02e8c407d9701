import {
  COLLECTIONS,
  createProfile,
  DOCUMENT_SCHEMA_VERSION,
  selectRiderEmoji,
  type Profile,
} from '@gleisfunk/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { InputError } from '../shared/InputError';

export interface ProjectClients {
  auth: Auth;
  firestore: Firestore;
}

/**
 * Sets the claim `isModerator` and its mirror in the profile. The server requires both.
 * Returns the user as it was before the change.
 */
export async function setModeratorRole(
  { auth, firestore }: ProjectClients,
  email: string,
  isModerator: boolean,
): Promise<UserRecord> {
  const user = await getUserByEmail(auth, email.trim().toLowerCase());
  // The claim comes first, because an open app refreshes its token as soon as the profile changes.
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, isModerator });
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.collection(COLLECTIONS.profiles).doc(user.uid));
    if (profile.exists) {
      transaction.update(profile.ref, { isModerator });
    } else {
      transaction.create(profile.ref, {
        ...createMissingProfile(isModerator),
        schemaVersion: DOCUMENT_SCHEMA_VERSION,
      });
    }
  });
  return user;
}

async function getUserByEmail(auth: Auth, email: string): Promise<UserRecord> {
  if (!z.email().safeParse(email).success) {
    throw new InputError(`email "${email}" is not a valid address`);
  }
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined) {
    throw new InputError(`No account has the email ${email}; register it in the app first`);
  }
  return user;
}

/** For an account that was created in the Firebase console and has not opened the app yet. */
function createMissingProfile(isModerator: boolean): Profile {
  const emoji = selectRiderEmoji(Math.random());
  return { ...createProfile({ isAnonymous: false, emoji, locale: 'de' }), isModerator };
}
