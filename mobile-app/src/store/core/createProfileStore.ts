import {
  createProfile,
  profileSchema,
  selectRiderEmoji,
  type Profile,
  type ProfilePreferences,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import {
  fetchOrCreateProfile,
  subscribeToProfile,
  updateProfilePreferences,
} from '../../services/firebase/profile';
import {
  refreshIdToken,
  verifyCurrentUser,
  type SessionUser,
} from '../../services/firebase/session';
import { runInBackground } from '../../services/logError';
import type { StoreContext } from '../StoreContext';
import { subscribeToResume, type ConnectivityStore } from './createConnectivityStore';
import { runForEachUser, subscribeToSignOut, type SessionStore } from './createSessionStore';
import type { SettingsStore } from './createSettingsStore';

const localProfileSchema = z.object({
  /** `null` before the first sign-in. */
  uid: z.nullable(z.string()),
  /** Includes `pendingChanges`. */
  profile: profileSchema,
  isStoredOnServer: z.boolean(),
  pendingChanges: z.partial(z.omit(profileSchema, { emoji: true, isModerator: true })),
});
type LocalProfile = z.infer<typeof localProfileSchema>;

interface ProfileState extends LocalProfile {
  /** Applies `changes` at once and sends them when possible, also after a restart. */
  updatePreferences(changes: Partial<ProfilePreferences>): void;
  /** Resolves once the current user's profile exists on the server. */
  ensureProfile(): Promise<Profile>;
}

export type ProfileStore = StoreApi<ProfileState>;

interface ProfileSources {
  connectivity: ConnectivityStore;
  session: SessionStore;
  settings: SettingsStore;
}

export async function createProfileStore(
  context: StoreContext,
  { connectivity, session, settings }: ProfileSources,
): Promise<ProfileStore> {
  const { auth, firestore } = context.firebase;
  const persistedProfile = createPersistedValue(context.storage, {
    key: 'profile',
    version: 1,
    schema: localProfileSchema,
  });
  const initialState = (await persistedProfile.load()) ?? createLocalProfile();
  const store = createStore<ProfileState>(() => ({
    ...initialState,
    updatePreferences,
    ensureProfile,
  }));
  let creation: { uid: string; result: Promise<Profile> } | null = null;

  function createLocalProfile(): LocalProfile {
    const profile = createProfile({
      isAnonymous: true,
      emoji: selectRiderEmoji(Math.random()),
      locale: settings.getState().locale,
    });
    return { uid: null, profile, isStoredOnServer: false, pendingChanges: {} };
  }

  function applyServerProfile(uid: string, serverProfile: Profile): void {
    const state = store.getState();
    if (state.uid === uid) {
      const profile = { ...serverProfile, ...state.pendingChanges };
      store.setState({ profile, isStoredOnServer: true });
    }
  }

  async function ensureProfile(): Promise<Profile> {
    const { uid, profile, isStoredOnServer } = store.getState();
    if (uid === null) {
      throw new Error('ensureProfile requires a signed-in user, but uid is null');
    }
    if (isStoredOnServer) {
      return profile;
    }
    if (creation?.uid !== uid) {
      creation = { uid, result: fetchOrCreateProfile(firestore, uid, profile) };
    }
    const serverProfile = await creation.result.finally(() => (creation = null));
    applyServerProfile(uid, serverProfile);
    return serverProfile;
  }

  async function sendPendingChanges(): Promise<void> {
    const { user } = session.getState();
    if (user === null) {
      return;
    }
    await ensureProfile();
    const { uid, pendingChanges } = store.getState();
    if (uid === user.uid && Object.keys(pendingChanges).length > 0) {
      await updateProfilePreferences(firestore, uid, pendingChanges);
      if (store.getState().pendingChanges === pendingChanges) {
        store.setState({ pendingChanges: {} });
      }
    }
  }

  function synchronizeProfile(): void {
    sendPendingChanges().catch((error: unknown) => {
      logUnlessConnectionError('Synchronizing the profile', error);
    });
  }

  function updatePreferences(changes: Partial<ProfilePreferences>): void {
    store.setState(({ profile, pendingChanges }) => ({
      profile: { ...profile, ...changes },
      pendingChanges: { ...pendingChanges, ...changes },
    }));
    synchronizeProfile();
  }

  function attachToUser({ uid, isRegistered }: SessionUser): Unsubscribe {
    const previousUid = store.getState().uid;
    const isAnotherRider = previousUid !== null && previousUid !== uid;
    store.setState(isAnotherRider ? { ...createLocalProfile(), uid } : { uid });

    if (isAnotherRider || store.getState().profile.isAnonymous === isRegistered) {
      updatePreferences({ isAnonymous: !isRegistered, locale: settings.getState().locale });
    } else {
      synchronizeProfile();
    }
    return subscribeToProfile(firestore, uid, (serverProfile) => {
      if (serverProfile === null) {
        // After a deletion on another device, the ID token stays valid for up to an hour.
        if (isRegistered) {
          runInBackground('Verifying the user', verifyCurrentUser(auth));
        }
        return;
      }
      applyServerProfile(uid, serverProfile);
      if (serverProfile.isModerator !== session.getState().isModerator) {
        runInBackground('Refreshing the ID token', refreshIdToken(auth));
      }
    });
  }

  store.subscribe((state) => persistedProfile.saveInBackground(localProfileSchema.parse(state)));
  context.addCleanup(runForEachUser(session, attachToUser));
  context.addCleanup(subscribeToResume(connectivity, synchronizeProfile));
  subscribeToSignOut(session, () => store.setState(createLocalProfile()));
  settings.subscribe(({ locale }, previous) => {
    if (locale !== previous.locale) {
      updatePreferences({ locale });
    }
  });
  return store;
}
