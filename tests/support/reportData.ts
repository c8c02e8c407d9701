import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { COLLECTIONS, type ReportContent } from '@gleisfunk/domain';
import { createTestContent } from '@gleisfunk/domain/src/testing/fixtures';
import type { DocumentData } from 'firebase-admin/firestore';

import type { TestProject } from './projects';
import { createRider, type Rider, type RiderOptions } from './rider';
import { waitUntil } from './waitUntil';

export const ALEXANDERPLATZ_ID = STATIONS.alexanderplatz;

export function createReportContent(fields: Partial<ReportContent> = {}): ReportContent {
  return createTestContent({ stationId: ALEXANDERPLATZ_ID, ...fields });
}

export async function readDocuments(
  project: TestProject,
  collection: keyof typeof COLLECTIONS,
): Promise<DocumentData[]> {
  const snapshot = await project.firestore.collection(COLLECTIONS[collection]).get();
  return snapshot.docs.map((document) => document.data());
}

/** Waits until the rider is signed in, has a profile and receives the live report list. */
export async function waitUntilOnline(rider: Rider): Promise<void> {
  await waitUntil(() => rider.stores.profile.getState().isStoredOnServer);
  await waitUntil(() => rider.stores.feed.getState().status === 'live');
}

export async function createOnlineRider(
  project: TestProject,
  options?: RiderOptions,
): Promise<Rider> {
  const rider = await createRider(project, options);
  await waitUntilOnline(rider);
  return rider;
}

export async function waitForEmptyOutbox(rider: Rider): Promise<void> {
  await waitUntil(() => rider.stores.outbox.getState().entries.length === 0);
}
