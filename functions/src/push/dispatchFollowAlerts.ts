import { getCityTime, getFollowTargets, isReportActive, locateReport } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  getOwnerReference,
  getReportReference,
  parseAuthorId,
  parseReportRecord,
} from '../reports/reportRecord';
import type { HandlerContext } from '../shared/context';
import { loadTimetableIndex } from '../shared/timetable';
import { composePushPayload } from './composePushPayload';
import { completeFollowerPage, readDispatchCursor } from './dispatchCursor';
import { readFollowerPage } from './followerPages';
import type { PushPayload, PushResult, PushSender } from './PushSender';
import { hasAnyPushToken, removeAccountToken } from './pushTokens';
import { readRecipients, type Recipient } from './readRecipients';

const MAX_SEND_ATTEMPT_COUNT = 3;

/**
 * Sends a new report to the devices of its followers, at least once each: the cursor moves after a
 * page is sent, so a redelivered trigger repeats the page that was interrupted.
 */
export async function dispatchFollowAlerts(
  context: HandlerContext,
  pushSender: PushSender,
  reportId: string,
): Promise<void> {
  const { firestore, now } = context;
  // Without a push vendor no device registers a token, so the followers need not be read.
  if (!(await hasAnyPushToken(firestore))) {
    return;
  }
  const storedReport = parseReportRecord(await getReportReference(firestore, reportId).get());
  if (storedReport === null || !isReportActive(storedReport, now)) {
    return;
  }
  const timetableIndex = await loadTimetableIndex(context);
  const report = locateReport(storedReport, timetableIndex);
  const targets = getFollowTargets(report);
  if (targets.length === 0) {
    return;
  }
  const authorId = parseAuthorId(await getOwnerReference(firestore, reportId).get());
  const { hour } = getCityTime(now, timetableIndex.timetable.metadata.timeZone);

  let cursor = await readDispatchCursor(firestore, reportId);
  while (cursor !== null) {
    const page = await readFollowerPage(firestore, targets, cursor);
    const userIds = page.userIds.filter((userId) => userId !== authorId);
    const recipients = await readRecipients(firestore, userIds, report.type, hour);
    await sendToRecipients(firestore, pushSender, recipients, ({ locale }) =>
      composePushPayload(report, locale, timetableIndex),
    );
    await completeFollowerPage(context, reportId, page);
    cursor = await readDispatchCursor(firestore, reportId);
  }
}

async function sendWithRetries(send: () => Promise<PushResult>): Promise<PushResult> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await send();
    } catch (error) {
      if (attemptNumber === MAX_SEND_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/**
 * Rejects if every send fails, so that the platform retries the trigger after an outage. Other
 * failures are only logged: one failing token must not repeat the push to everybody else.
 */
async function sendToRecipients(
  firestore: Firestore,
  pushSender: PushSender,
  recipients: Recipient[],
  composePayload: (recipient: Recipient) => PushPayload,
): Promise<void> {
  const outcomes = await Promise.allSettled(
    recipients.map(async (recipient) => {
      const result = await sendWithRetries(() =>
        pushSender.send(recipient.token, composePayload(recipient)),
      );
      if (result === 'invalidToken') {
        await removeAccountToken(firestore, recipient.userId, recipient.token);
      }
      return result;
    }),
  );
  const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
  if (failures.length > 0) {
    const message = `${failures.length} of ${outcomes.length} sends failed`;
    if (failures.length === outcomes.length) {
      throw new Error(message, { cause: failures[0]?.reason });
    }
    logger.error(message, failures[0]?.reason);
  }
  if (
    outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value === 'noTransport')
  ) {
    logger.warn('No push transport is configured; pass a PushSender to createCloudFunctions');
  }
}
