import type { SubmitResult } from '@gleisfunk/mobile-app/src/store/outbox/createOutboxStore';
import { getElement, getMapValue } from '@gleisfunk/timetable';
import type { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { TestProject } from '../../support/projects';
import { createReportContent, readDocuments, waitForEmptyOutbox } from '../../support/reportData';
import type { Rider } from '../../support/rider';

export const TIME_TOLERANCE_MS = 30_000;

export function submitReport(rider: Rider, reportId: string = randomUUID()): Promise<SubmitResult> {
  return rider.stores.outbox.getState().submitReport(reportId, createReportContent());
}

export function getToastKeys(rider: Rider): string[] {
  return rider.stores.toasts.getState().toasts.map((toast) => toast.messageKey);
}

export async function readReportAgeMs(project: TestProject): Promise<number> {
  const report = getElement(await readDocuments(project, 'reports'), 0);
  return Date.now() - (report.createdAt as Timestamp).toMillis();
}

/** Leaves `rider` offline for `offlineMs`, with the entry both on the server and in the outbox. */
export async function submitWithLostAcknowledgment(
  rider: Rider,
  submitEntry: (rider: Rider) => Promise<unknown>,
  offlineMs = 0,
): Promise<void> {
  rider.network.disconnect();
  await submitEntry(rider);
  const unacknowledgedOutbox = getMapValue(rider.storage.values, 'gleisfunk.outbox');
  rider.network.connect();
  await waitForEmptyOutbox(rider);
  rider.network.disconnect();
  await rider.restart(() => {
    rider.storage.values.set('gleisfunk.outbox', unacknowledgedOutbox);
    rider.storage.values.delete('gleisfunk.reportFeed');
    rider.clock.advance(offlineMs);
  });
}
