import { randomUUID } from 'node:crypto';

import type { COLLECTIONS, ReportContent } from '@gleisfunk/domain';
import type { DocumentData } from 'firebase-admin/firestore';

import type { TestProject } from '../../support/projects';
import { createReportContent, readDocuments, waitForEmptyOutbox } from '../../support/reportData';
import type { Rider } from '../../support/rider';
import { waitUntil } from '../../support/waitUntil';

/** Sends a report through the outbox of `rider`, and resolves to its id once the outbox is empty. */
export async function publishReport(
  rider: Rider,
  fields?: Partial<ReportContent>,
): Promise<string> {
  const reportId = randomUUID();
  await rider.stores.outbox.getState().submitReport(reportId, createReportContent(fields));
  await waitForEmptyOutbox(rider);
  return reportId;
}

/** Resolves to the first document of `collection`, once there is one. */
export function waitForDocument(
  project: TestProject,
  collection: keyof typeof COLLECTIONS,
): Promise<DocumentData> {
  return waitUntil(async () => (await readDocuments(project, collection))[0]);
}
