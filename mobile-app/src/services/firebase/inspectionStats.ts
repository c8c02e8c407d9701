import { COLLECTIONS, inspectionStatSchema, type InspectionStat } from '@gleisfunk/domain';
import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';

/** Rejects while offline, where `getDocs` would resolve to an empty list. */
export async function fetchInspectionStats(
  firestore: Firestore,
  stationId: string,
): Promise<InspectionStat[]> {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, COLLECTIONS.inspectionStats), where('stationId', '==', stationId)),
  );
  return snapshot.docs.map((document) => inspectionStatSchema.parse(document.data()));
}
