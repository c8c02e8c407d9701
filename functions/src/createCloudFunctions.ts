import {
  CALLABLES,
  COLLECTIONS,
  FUNCTIONS_REGION,
  type CallableName,
  type CallableResponse,
} from '@gleisfunk/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { region } from 'firebase-functions/v1';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as z from 'zod/mini';

import { createSignInCode } from './accounts/createSignInCode';
import { deleteAccountData } from './accounts/deleteAccountData';
import { deleteAnonymousUser } from './accounts/deleteAnonymousUser';
import { redeemSignInCode } from './accounts/redeemSignInCode';
import { getWeeklyRanking } from './badges/getWeeklyRanking';
import { moderateReport } from './moderation/moderateReport';
import { deleteEventNotice, saveEventNotice } from './notices/eventNotices';
import { dispatchFollowAlerts } from './push/dispatchFollowAlerts';
import type { PushSender } from './push/PushSender';
import { deletePushToken } from './push/pushTokens';
import { countVotes } from './reports/countVotes';
import { deleteEndedReports } from './reports/deleteEndedReports';
import { expireReports } from './reports/expireReports';
import { withdrawReport } from './reports/withdrawReport';
import { createCallable } from './shared/callable';
import { createHandlerContext } from './shared/context';
import { deleteOldUsageTotals } from './usage/deleteOldUsageTotals';
import { getUsageSummaries } from './usage/getUsageSummaries';
import { recordUsageBatch } from './usage/recordUsageBatch';

/** The platform's maximum for an event-driven function. */
const PAGED_JOB_TIMEOUT_SECONDS = 540;

/** Limits the cost of a flood of calls. An instance serves 80 requests at a time. */
const MAX_INSTANCE_COUNT = 10;

export interface CloudFunctionDependencies {
  pushSender: PushSender;
}

/** Returns every function by its deployed name. An entry calls this once. */
export function createCloudFunctions({
  pushSender,
}: CloudFunctionDependencies): Record<string, object> {
  initializeApp();
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    maxInstances: MAX_INSTANCE_COUNT,
  });
  return {
    ...createCallables(),
    ...createTriggers(pushSender),
    ...createScheduledFunctions(),
  };
}

function createCallables(): Record<CallableName, object> {
  return {
    getServerTime: onCall((): CallableResponse<'getServerTime'> => ({ now: Date.now() })),
    withdrawReport: createCallable('rider', CALLABLES.withdrawReport.request, withdrawReport),
    getWeeklyRanking: createCallable('rider', CALLABLES.getWeeklyRanking.request, getWeeklyRanking),
    createSignInCode: createCallable(
      'registered',
      CALLABLES.createSignInCode.request,
      createSignInCode,
    ),
    redeemSignInCode: createCallable(
      'rider',
      CALLABLES.redeemSignInCode.request,
      (context, request) => redeemSignInCode(context, getAuth(), request),
    ),
    deleteAnonymousUser: createCallable(
      'rider',
      CALLABLES.deleteAnonymousUser.request,
      (_context, request) => deleteAnonymousUser(getAuth(), request),
    ),
    deletePushToken: createCallable('rider', CALLABLES.deletePushToken.request, deletePushToken),
    moderateReport: createCallable('moderator', CALLABLES.moderateReport.request, moderateReport),
    saveEventNotice: createCallable(
      'moderator',
      CALLABLES.saveEventNotice.request,
      saveEventNotice,
    ),
    deleteEventNotice: createCallable(
      'moderator',
      CALLABLES.deleteEventNotice.request,
      deleteEventNotice,
    ),
    recordUsageBatch: createCallable('rider', CALLABLES.recordUsageBatch.request, recordUsageBatch),
    getUsageSummaries: createCallable(
      'moderator',
      CALLABLES.getUsageSummaries.request,
      getUsageSummaries,
    ),
  };
}

/** Every handler is idempotent, so the platform retries it after a failure. */
function createTriggers(pushSender: PushSender): Record<string, object> {
  const options = { retry: true, timeoutSeconds: PAGED_JOB_TIMEOUT_SECONDS };
  return {
    countVotes: onDocumentCreated(
      { ...options, document: `${COLLECTIONS.votes}/{voteId}` },
      ({ data }) =>
        data && countVotes(createHandlerContext(), z.string().parse(data.get('reportId'))),
    ),
    dispatchFollowAlerts: onDocumentCreated(
      { ...options, document: `${COLLECTIONS.reports}/{reportId}` },
      ({ params }) => dispatchFollowAlerts(createHandlerContext(), pushSender, params.reportId),
    ),
    // The Firebase CLI 14 deploys an account deletion trigger only from the v1 API.
    deleteAccountData: region(FUNCTIONS_REGION)
      .runWith({ failurePolicy: true, timeoutSeconds: PAGED_JOB_TIMEOUT_SECONDS })
      .auth.user()
      .onDelete(({ uid }) => deleteAccountData(createHandlerContext(), uid)),
  };
}

function createScheduledFunctions(): Record<string, object> {
  return {
    expireReports: onSchedule('every 1 minutes', () => expireReports(createHandlerContext())),
    deleteEndedReports: onSchedule(
      { schedule: 'every 1 hours', timeoutSeconds: PAGED_JOB_TIMEOUT_SECONDS },
      () => deleteEndedReports(createHandlerContext()),
    ),
    deleteOldUsageTotals: onSchedule('every 24 hours', () =>
      deleteOldUsageTotals(createHandlerContext()),
    ),
  };
}
