import { getEmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import { createEmulatorClients } from '@gleisfunk/dev/emulators/createEmulatorClients';
import { createProfile } from '@gleisfunk/domain';
import { fetchOrCreateProfile } from '@gleisfunk/mobile-app/src/services/firebase/profile';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';

import { addCleanup } from '../support/cleanup';
import { createPrivateProject } from '../support/projects';

const PROFILE = createProfile({ isAnonymous: true, emoji: '🦊', locale: 'en' });

it('succeeds when the server receives the commit of a new profile twice', async () => {
  const { projectId } = await createPrivateProject();
  const { auth, firestore } = createEmulatorClients({
    appName: projectId,
    projectId,
    addresses: getEmulatorAddresses(),
    persistence: inMemoryPersistence,
  });
  addCleanup(() => deleteApp(auth.app));
  const { uid } = (await signInAnonymously(auth)).user;

  const profiles = await Promise.all([
    fetchOrCreateProfile(firestore, uid, PROFILE),
    fetchOrCreateProfile(firestore, uid, PROFILE),
  ]);

  expect(profiles).toEqual([PROFILE, PROFILE]);
});
