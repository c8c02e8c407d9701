import { DAY_MS, RETENTION_DAYS, createReport } from '@gleisfunk/domain';

import { logUnlessConnectionError } from '../../services/firebase/errors';
import { sendReport } from '../../services/firebase/sendReport';
import { sendVote, fetchVoteOutcome } from '../../services/firebase/sendVote';
import { withTimeout } from '../../services/withTimeout';
import { getElapsedMs } from '../core/clockReading';
import type { ClockStore } from '../core/createClockStore';
import type { ConnectivityStore } from '../core/createConnectivityStore';
import type { ProfileStore } from '../core/createProfileStore';
import type { SessionStore } from '../core/createSessionStore';
import type { StoreContext } from '../StoreContext';
import {
  getEntryTime,
  isEntryOverdue,
  type DeliveryOutcome,
  type OutboxEntry,
} from './outboxEntry';

/** A transaction on a stalled connection never settles by itself. */
const SEND_TIMEOUT_MS = 10_000;

export interface DeliverySources {
  clock: ClockStore;
  connectivity: ConnectivityStore;
  profile: ProfileStore;
  session: SessionStore;
  isQueued(reportId: string): boolean;
}

/**
 * Makes one attempt. Resolves to `null` if it leaves the entry undecided. That includes an
 * overdue entry without a connection: an earlier attempt can have lost only its acknowledgment.
 */
export async function deliverEntry(
  context: StoreContext,
  sources: DeliverySources,
  entry: OutboxEntry,
): Promise<DeliveryOutcome | null> {
  const { clock, connectivity, session } = sources;
  const { user } = session.getState();
  if (user !== null && user.uid !== entry.uid) {
    return 'accountChanged';
  }
  if (user === null || !connectivity.getState().isConnected) {
    return null;
  }

  const delivery = { entry, uid: user.uid };
  try {
    let outcome = await sendEntry(context, sources, delivery);
    // Both can result from a wrong clock. The rules also reject a repeat after a lost acknowledgment,
    // and a quota slot that another device has just taken. A second attempt rules these out.
    if (outcome === 'rejected' || outcome === 'tooOld') {
      await clock.getState().synchronizeOffset();
      outcome = await sendEntry(context, sources, delivery);
    }
    const ageMs = getElapsedMs(entry.queuedAt, clock.getState().readClocks());
    return outcome === 'tooOld' && ageMs > RETENTION_DAYS.report * DAY_MS ? 'unconfirmed' : outcome;
  } catch (error) {
    logUnlessConnectionError(`Sending a ${entry.kind}`, error);
    return null;
  }
}

async function sendEntry(
  { firebase: { firestore } }: StoreContext,
  { clock, profile, isQueued }: DeliverySources,
  { entry, uid }: { entry: OutboxEntry; uid: string },
): Promise<DeliveryOutcome | null> {
  const { readClocks, waitForSynchronization } = clock.getState();
  if (entry.kind === 'vote') {
    const vote = { uid, reportId: entry.reportId, kind: entry.voteKind };
    if (isEntryOverdue(entry, readClocks())) {
      return (await withTimeout(fetchVoteOutcome(firestore, vote), SEND_TIMEOUT_MS)) ?? 'tooOld';
    }
    return withTimeout(sendVote(firestore, vote), SEND_TIMEOUT_MS);
  }

  const [{ emoji }] = await Promise.all([
    profile.getState().ensureProfile(),
    waitForSynchronization(),
  ]);
  // The rider can have withdrawn the report during that wait.
  if (!isQueued(entry.reportId)) {
    return null;
  }
  const now = readClocks();
  const report = createReport(entry.content, {
    id: entry.reportId,
    authorEmoji: emoji,
    createdAt: getEntryTime(entry, now),
  });
  return withTimeout(sendReport(firestore, { uid, report, now: now.serverTime }), SEND_TIMEOUT_MS);
}
