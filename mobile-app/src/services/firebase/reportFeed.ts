import { COLLECTIONS, MAX_LISTED_REPORT_COUNT, reportSchema, type Report } from '@gleisfunk/domain';
import { indexById } from '@gleisfunk/timetable';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';
import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '../../ports';
import { fetchReadableDocument } from './fetchReadableDocument';
import { parseDocumentData } from './parseDocumentData';
import type { ServerListener } from './serverListener';

const FIRST_SERVER_SNAPSHOT_TIMEOUT_MS = 3000;

/** Returns `null` for a document that this release cannot parse, such as one of a newer type. */
export function parseReportDocument(snapshot: QueryDocumentSnapshot): Report | null {
  const data = snapshot.data() as { createdAt?: Timestamp; expiresAt?: Timestamp };
  return parseDocumentData(reportSchema, snapshot, {
    ...data,
    createdAt: data.createdAt?.toMillis(),
    expiresAt: data.expiresAt?.toMillis(),
  });
}

/**
 * Listens to the whole city, so the query reveals nothing about the rider's position.
 * An unchanged report keeps its object identity between calls of `listener`, and so does one of
 * `knownReports`, so that a reconnect re-renders no row.
 */
export function subscribeToActiveReports(
  firestore: Firestore,
  knownReports: readonly Report[],
  listener: ServerListener<Report[]>,
): Unsubscribe {
  const activeReports = query(
    collection(firestore, COLLECTIONS.reports),
    where('state', '==', 'active'),
    orderBy('createdAt', 'desc'),
    limit(MAX_LISTED_REPORT_COUNT),
  );
  const knownReportsById = indexById(knownReports);
  const reportsById = new Map<string, Report>();
  let isAwaitingServer = true;
  let disconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = onSnapshot(
    activeReports,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const report = change.type === 'removed' ? null : parseReportDocument(change.doc);
        if (report === null) {
          reportsById.delete(change.doc.id);
        } else {
          const knownReport = knownReportsById.get(report.id);
          reportsById.set(
            report.id,
            knownReport && shallow(knownReport, report) ? knownReport : report,
          );
        }
      }
      clearTimeout(disconnectTimer);
      if (!snapshot.metadata.fromCache) {
        isAwaitingServer = false;
        listener.onValue([...reportsById.values()]);
      } else if (isAwaitingServer) {
        // After a return from the background, the SDK answers from its cache even while online.
        disconnectTimer = setTimeout(listener.onDisconnect, FIRST_SERVER_SNAPSHOT_TIMEOUT_MS);
      } else {
        listener.onDisconnect();
      }
    },
    (error) => {
      clearTimeout(disconnectTimer);
      listener.onError(error);
    },
  );
  return () => {
    clearTimeout(disconnectTimer);
    unsubscribe();
  };
}

/** Resolves to `null` for a report that is hidden or deleted. */
export async function fetchReport(firestore: Firestore, reportId: string): Promise<Report | null> {
  const snapshot = await fetchReadableDocument(doc(firestore, COLLECTIONS.reports, reportId));
  return snapshot && parseReportDocument(snapshot);
}

/** Reconnects now instead of after the SDK's backoff, which can reach 60 seconds. */
export async function restartConnection(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
