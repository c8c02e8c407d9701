import { VOTE_KINDS, isTooOldToSend, reportContentSchema } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import type { ReportRefusal } from '../../services/firebase/sendReport';
import type { VoteRefusal } from '../../services/firebase/sendVote';
import { clockReadingSchema, getElapsedMs, type ClockReading } from '../core/clockReading';

const commonFields = {
  /** Identifies the entry too, since a rider has at most one action per report. */
  reportId: z.string(),
  /** `null` for an entry made before sign-in; it takes the next uid. */
  uid: z.nullable(z.string()),
};
const reportFields = { ...commonFields, kind: z.literal('report'), content: reportContentSchema };
const voteFields = { ...commonFields, kind: z.literal('vote'), voteKind: z.enum(VOTE_KINDS) };
const undatedEntrySchema = z.discriminatedUnion('kind', [
  z.object(reportFields),
  z.object(voteFields),
]);

export const outboxEntrySchema = z.intersection(
  undatedEntrySchema,
  z.object({ queuedAt: clockReadingSchema }),
);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type ReportEntry = Extract<OutboxEntry, { kind: 'report' }>;

const version1EntrySchema = z.intersection(
  undatedEntrySchema,
  z.object({ deviceCreatedAt: z.number() }),
);

/** `unconfirmed`: the entry is so old that the server no longer knows whether it had arrived. */
export type Refusal = ReportRefusal | VoteRefusal | 'accountChanged' | 'unconfirmed';
export type DeliveryOutcome = 'sent' | Refusal;

/** Version 1 stored only the device time. The current uptime is a valid, if late, start. */
export function migrateEntriesFromVersion1(data: unknown, now: ClockReading): OutboxEntry[] {
  const offsetMs = now.serverTime - now.deviceTime;
  return z
    .array(version1EntrySchema)
    .parse(data)
    .map(({ deviceCreatedAt, ...entry }) => ({
      ...entry,
      queuedAt: {
        deviceTime: deviceCreatedAt,
        serverTime: deviceCreatedAt + offsetMs,
        uptimeMs: now.uptimeMs,
      },
    }));
}

/** Returns the server time at which `entry` was queued. */
export function getEntryTime(entry: OutboxEntry, now: ClockReading): number {
  return now.serverTime - Math.round(getElapsedMs(entry.queuedAt, now));
}

/** An overdue entry is no longer sent. It stays queued until the server says whether it has it. */
export function isEntryOverdue(entry: OutboxEntry, now: ClockReading): boolean {
  return isTooOldToSend(getEntryTime(entry, now), now.serverTime);
}
