import { createReport, isTooOldToSend } from '@gleisfunk/domain';

import { logUnlessConnectionError } from '../../services/firebase/errors';
import { sendReport } from '../../services/firebase/sendReport';
import { sendVote } from '../../services/firebase/sendVote';
import { withTimeout } from '../../services/withTimeout';
import type { ClockStore } from '../core/createClockStore';
import type { ConnectivityStore } from '../core/createConnectivityStore';
import type { ProfileStore } from '../core/createProfileStore';
import type { SessionStore } from '../core/createSessionStore';
import type { StoreContext } from '../StoreContext';
import { getEntryAgeMs, type DeliveryOutcome, type OutboxEntry } from './outboxEntry';

/** A transaction on a stalled connection never settles by itself. */
const SEND_TIMEOUT_MS = 10_000;

export interface DeliverySources {
  clock: ClockStore;
  connectivity: ConnectivityStore;
  profile: ProfileStore;
  session: SessionStore;
}

/** Makes one attempt. Resolves to `null` if the entry must stay in the outbox. */
export async function deliverEntry(
  context: StoreContext,
  sources: DeliverySources,
  entry: OutboxEntry,
): Promise<DeliveryOutcome | null> {
  const { user } = sources.session.getState();
  if (user !== null && user.uid !== entry.uid) {
    return 'accountChanged';
  }
  if (user !== null && sources.connectivity.getState().isConnected) {
    try {
      return await sendEntry(context, sources, { entry, uid: user.uid });
    } catch (error) {
      logUnlessConnectionError(`Sending a ${entry.kind}`, error);
    }
  }
  return isTooOldToSend(entry.deviceCreatedAt, context.deviceClock.getNow()) ? 'tooOld' : null;
}

async function sendEntry(
  { deviceClock, firebase }: StoreContext,
  { clock, profile }: DeliverySources,
  { entry, uid }: { entry: OutboxEntry; uid: string },
): Promise<DeliveryOutcome> {
  if (entry.kind === 'vote') {
    if (isTooOldToSend(entry.deviceCreatedAt, deviceClock.getNow())) {
      return 'tooOld';
    }
    const vote = { uid, reportId: entry.reportId, kind: entry.voteKind };
    return withTimeout(sendVote(firebase.firestore, vote), SEND_TIMEOUT_MS);
  }

  const [{ emoji }] = await Promise.all([
    profile.getState().ensureProfile(),
    clock.getState().waitForSynchronization(),
  ]);
  const publishReport = (): Promise<DeliveryOutcome> => {
    const now = clock.getState().getNow();
    const report = createReport(entry.content, {
      id: entry.reportId,
      authorEmoji: emoji,
      createdAt: now - getEntryAgeMs(entry, deviceClock.getNow()),
    });
    return withTimeout(sendReport(firebase.firestore, { uid, report, now }), SEND_TIMEOUT_MS);
  };

  const outcome = await publishReport();
  if (outcome !== 'rejected') {
    return outcome;
  }
  // The rules also reject a `createdAt` from a wrong clock, a repeat after a lost acknowledgment,
  // and a quota slot that another device has just taken. A second attempt rules these out.
  await clock.getState().synchronizeOffset();
  return publishReport();
}
