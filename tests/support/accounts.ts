import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { pushTokensSchema, type FollowTarget } from '@gleisfunk/domain';
import { findUserId } from '@gleisfunk/functions/testing/findUserId';
import type { Credentials } from '@gleisfunk/mobile-app/src/services/firebase/account';
import { randomUUID } from 'node:crypto';

import type { TestProject } from './projects';
import { createOnlineRider, waitUntilOnline } from './reportData';
import { createRider, type Rider, type RiderOptions } from './rider';
import { waitUntil } from './waitUntil';

export const U8_TARGET: FollowTarget = { targetType: 'line', targetId: U8_SOUTHBOUND.lineId };
export const MORITZPLATZ_TARGET: FollowTarget = {
  targetType: 'station',
  targetId: STATIONS.moritzplatz,
};

export interface TestAccount extends Credentials {
  userId: string;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

/** Waits until the rider's account data has loaded and the profile has no unsent change. */
async function waitForAccountData(rider: Rider): Promise<void> {
  await waitUntil(() => {
    const { badges, follows, profile } = rider.stores;
    return (
      follows.getState().hasLoaded &&
      badges.getState().progress !== null &&
      Object.keys(profile.getState().pendingChanges).length === 0
    );
  });
}

/** Links an account to the identity of `rider`. */
export async function registerRider(rider: Rider): Promise<TestAccount> {
  await waitUntilOnline(rider);
  const credentials = createCredentials();
  const failure = await rider.stores.account.getState().createAccount(credentials);
  if (failure !== null) {
    throw new Error(`createAccount for email ${credentials.email} failed with ${failure}`);
  }
  await waitForAccountData(rider);
  return { ...credentials, userId: await rider.getUserId() };
}

export async function createRegisteredRider(
  project: TestProject,
  options?: RiderOptions,
): Promise<{ rider: Rider; account: TestAccount }> {
  const rider = await createRider(project, options);
  return { rider, account: await registerRider(rider) };
}

export async function signInOnNewDevice(
  project: TestProject,
  account: Credentials,
): Promise<Rider> {
  const rider = await createOnlineRider(project);
  const failure = await rider.stores.account.getState().signIn(account);
  if (failure !== null) {
    throw new Error(`signIn for email ${account.email} failed with ${failure}`);
  }
  await waitForAccountData(rider);
  return rider;
}

/** Follows `targets` and waits until the server has stored them. */
export async function followTargets(rider: Rider, ...targets: FollowTarget[]): Promise<void> {
  const { follows } = rider.stores;
  targets.forEach((target) => follows.getState().setFollowed(target, true));
  await waitUntil(() => !follows.getState().hasPendingChanges);
}

export async function readPushTokens(project: TestProject, userId: string): Promise<string[]> {
  const snapshot = await project.firestore.doc(`pushTokens/${userId}`).get();
  return snapshot.exists ? pushTokensSchema.parse(snapshot.data()).tokens : [];
}

/** Returns the storage keys whose key or value contains one of `texts`. */
export function findStorageKeys(rider: Rider, texts: readonly string[]): string[] {
  return [...rider.storage.values]
    .filter(([key, value]) => texts.some((text) => key.includes(text) || value.includes(text)))
    .map(([key]) => key);
}

export function waitForPushToken(
  project: TestProject,
  { userId }: TestAccount,
  { push }: Rider,
): Promise<boolean> {
  return waitUntil(async () => (await readPushTokens(project, userId)).includes(push.token));
}

/** Waits until only one document holds `userId`, and resolves to its path. */
export async function waitForCleanup({ firestore }: TestProject, userId: string): Promise<string> {
  // The scan is not atomic, so one that starts earlier can miss the tombstone's collection.
  await waitUntil(async () => (await firestore.doc(`deletionTombstones/${userId}`).get()).exists);
  return waitUntil(async () => {
    const paths = await findUserId(firestore, userId);
    return paths.length === 1 && paths[0];
  });
}
