import * as z from 'zod/mini';

import { weeklyRankingSchema } from '../badge/weeklyRanking';
import { MAX_PUSH_TOKEN_LENGTH } from '../follow/pushToken';
import { MODERATION_ACTIONS } from '../moderation/review';
import { eventNoticeDraftSchema } from '../notice/eventNotice';
import { REPORT_STATES } from '../report/report';
import { usageBatchSchema } from '../usage/batch';
import { usageSummariesSchema } from '../usage/summarySchema';

const MAX_TYPED_CODE_LENGTH = 64;
const MAX_ID_TOKEN_LENGTH = 4096;

const documentIdSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,63}$/));
/** A callable without arguments receives `null`. */
const emptyRequestSchema = z.nullish(z.object({}));
const emptyResponseSchema = z.object({});

/** The contract of each callable by its name. Times are epoch milliseconds. */
export const CALLABLES = {
  getServerTime: {
    request: emptyRequestSchema,
    response: z.object({ now: z.number() }),
  },
  withdrawReport: {
    request: z.object({ reportId: documentIdSchema }),
    response: emptyResponseSchema,
  },
  createSignInCode: {
    request: emptyRequestSchema,
    response: z.object({ code: z.string(), expiresAt: z.number() }),
  },
  redeemSignInCode: {
    request: z.object({ code: z.string().check(z.maxLength(MAX_TYPED_CODE_LENGTH)) }),
    response: z.object({ customToken: z.string() }),
  },
  deleteAnonymousUser: {
    request: z.object({ idToken: z.string().check(z.maxLength(MAX_ID_TOKEN_LENGTH)) }),
    response: emptyResponseSchema,
  },
  deletePushToken: {
    request: z.object({ token: z.string().check(z.maxLength(MAX_PUSH_TOKEN_LENGTH)) }),
    response: emptyResponseSchema,
  },
  getWeeklyRanking: {
    request: emptyRequestSchema,
    response: weeklyRankingSchema,
  },
  moderateReport: {
    request: z.object({ reportId: documentIdSchema, action: z.enum(MODERATION_ACTIONS) }),
    response: z.object({ state: z.enum(REPORT_STATES) }),
  },
  saveEventNotice: {
    /** The client generates `id`, so a retry overwrites the notice and creates no second one. */
    request: z.extend(eventNoticeDraftSchema, { id: documentIdSchema }),
    response: emptyResponseSchema,
  },
  deleteEventNotice: {
    request: z.object({ id: documentIdSchema }),
    response: emptyResponseSchema,
  },
  recordUsageBatch: {
    request: usageBatchSchema,
    response: emptyResponseSchema,
  },
  getUsageSummaries: {
    request: emptyRequestSchema,
    response: usageSummariesSchema,
  },
} as const;

export type CallableName = keyof typeof CALLABLES;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;
