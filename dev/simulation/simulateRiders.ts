import { COLLECTIONS, type VoteKind } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { seedReport } from '../seed/reports';
import { seedVote } from '../seed/votes';
import { createRandomReport } from './createRandomReport';
import { pickRandomElement } from './random';

export const TARGET_ACTIVE_REPORT_COUNT = 20;

/** A repeated value is drawn more often; `null` is no vote. */
const VOTES: (VoteKind | null)[] = ['confirm', 'confirm', 'confirm', 'deny', null, null];

/** One step: adds a report if there are too few, and votes on any active one, a developer's too. */
export async function simulateRiders(firestore: Firestore): Promise<void> {
  const { docs } = await firestore
    .collection(COLLECTIONS.reports)
    .where('state', '==', 'active')
    .get();
  if (docs.length < TARGET_ACTIVE_REPORT_COUNT) {
    await seedReport(firestore, createRandomReport());
  }
  const kind = pickRandomElement(VOTES);
  if (kind !== null && docs.length > 0) {
    await seedVote(firestore, pickRandomElement(docs).id, kind);
  }
}
