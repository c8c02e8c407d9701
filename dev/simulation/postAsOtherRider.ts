import {
  createProfile,
  createReport,
  selectRiderEmoji,
  type ReportContent,
} from '@gleisfunk/domain';
import { fetchOrCreateProfile } from '@gleisfunk/mobile-app/src/services/firebase/profile';
import { sendReport } from '@gleisfunk/mobile-app/src/services/firebase/sendReport';
import { fetchServerTime } from '@gleisfunk/mobile-app/src/services/firebase/serverTime';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';

import type { EmulatorProject } from '../emulators/config';
import { createEmulatorClients } from '../emulators/createEmulatorClients';

/** Publishes `content` through the security rules as a new anonymous rider. */
export async function postAsOtherRider(
  emulators: EmulatorProject,
  content: ReportContent,
): Promise<void> {
  const id = createUuid();
  const { auth, firestore, functions } = createEmulatorClients({
    ...emulators,
    appName: id,
    persistence: inMemoryPersistence,
  });
  try {
    const { uid } = (await signInAnonymously(auth)).user;
    const initialProfile = createProfile({
      isAnonymous: true,
      emoji: selectRiderEmoji(Math.random()),
      locale: 'en',
    });
    const { emoji } = await fetchOrCreateProfile(firestore, uid, initialProfile);
    const now = await fetchServerTime(functions);
    const report = createReport(content, { id, authorEmoji: emoji, createdAt: now });
    const outcome = await sendReport(firestore, { uid, report, now });
    if (outcome !== 'sent') {
      throw new Error(`Report ${id} was refused with outcome ${outcome}`);
    }
  } finally {
    await deleteApp(auth.app);
  }
}
