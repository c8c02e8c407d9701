import { VOTE_KINDS, reportContentSchema } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import type { ReportRefusal } from '../../services/firebase/sendReport';
import type { VoteRefusal } from '../../services/firebase/sendVote';

const commonFields = {
  /** Identifies the entry too, since a rider has at most one action per report. */
  reportId: z.string(),
  /** `null` for an entry made before sign-in; it takes the next uid. */
  uid: z.nullable(z.string()),
  /** On the device clock, because the server offset may be unknown when the entry is made. */
  deviceCreatedAt: z.number(),
};

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('report'), content: reportContentSchema }),
  z.object({ ...commonFields, kind: z.literal('vote'), voteKind: z.enum(VOTE_KINDS) }),
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type Refusal = ReportRefusal | VoteRefusal | 'accountChanged';
export type DeliveryOutcome = 'sent' | Refusal;

export function getEntryAgeMs(entry: OutboxEntry, deviceNow: number): number {
  return Math.max(0, deviceNow - entry.deviceCreatedAt);
}
