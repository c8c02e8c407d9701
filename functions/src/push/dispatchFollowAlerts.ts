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
import { claimFollowerPage, readDispatchCursor } from './dispatchCursor';
import { readFollowerPage } from './followerPages';
import type { PushPayload, PushSender } from './PushSender';
import { hasAnyPushToken, removeAccountToken } from './pushTokens';
import { readRecipients, type Recipient } from './readRecipients';

/**
 * Sends a new report to the devices of its followers, at most once each: a page is claimed before
 * it is sent, so a redelivered trigger continues after the last claimed page.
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
    if (await claimFollowerPage(context, reportId, page)) {
      await sendToRecipients(firestore, pushSender, recipients, ({ locale }) =>
        composePushPayload(report, locale, timetableIndex),
      );
    }
    cursor = await readDispatchCursor(firestore, reportId);
  }
}

/** A failed send is logged and not repeated, because it can have reached the device. */
async function sendToRecipients(
  firestore: Firestore,
  pushSender: PushSender,
  recipients: Recipient[],
  composePayload: (recipient: Recipient) => PushPayload,
): Promise<void> {
  const outcomes = await Promise.allSettled(
    recipients.map(async (recipient) => {
      const result = await pushSender.send(recipient.token, composePayload(recipient));
      if (result === 'invalidToken') {
        await removeAccountToken(firestore, recipient.userId, recipient.token);
      }
      return result;
    }),
  );
  const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
  if (failures.length > 0) {
    logger.error(`${failures.length} of ${outcomes.length} sends failed`, failures[0]?.reason);
  }
  if (
    outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value === 'noTransport')
  ) {
    logger.warn('No push transport is configured; pass a PushSender to createCloudFunctions');
  }
}
