import * as z from 'zod/mini';

/** Why a callable refused a request. It travels in the error's `details.reason`. */
export const REFUSAL_REASONS = [
  // Any callable
  'invalidRequest',
  'signInRequired',
  'accountRequired',
  'moderatorRequired',
  'accountDeleted',
  // withdrawReport, moderateReport
  'reportNotFound',
  'notAuthor',
  'reportEnded',
  'alreadyReviewed',
  // redeemSignInCode
  'invalidCode',
  'tooManyAttempts',
  // saveEventNotice
  'invalidNotice',
  // recordUsageBatch
  'usageQuotaExceeded',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

const refusalSchema = z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) });

/** Returns `null` if `error` is not a refusal, for example a network failure. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
