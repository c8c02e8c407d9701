import * as z from 'zod/mini';

import { escapeDocumentId } from '../backend/documentId';
import type { LocatedReport } from '../report';
import { instantSchema } from '../time';

export const FOLLOW_TARGET_TYPES = ['line', 'station'] as const;
export type FollowTargetType = (typeof FOLLOW_TARGET_TYPES)[number];

export const followTargetSchema = z.object({
  targetType: z.enum(FOLLOW_TARGET_TYPES),
  targetId: z.string(),
});
export type FollowTarget = z.infer<typeof followTargetSchema>;

/** The document `follows/{getFollowId(userId, target)}`, without `schemaVersion`. */
export const followSchema = z.extend(followTargetSchema, {
  userId: z.string(),
  createdAt: instantSchema,
});
export type Follow = z.infer<typeof followSchema>;

export function getFollowId(userId: string, { targetType, targetId }: FollowTarget): string {
  return `${userId}_${targetType}_${escapeDocumentId(targetId)}`;
}

/** Returns the station and the line whose followers `report` concerns. */
export function getFollowTargets(
  report: Pick<LocatedReport, 'resolvedStationId' | 'lineId'>,
): FollowTarget[] {
  const targets: FollowTarget[] = [];
  if (report.resolvedStationId !== null) {
    targets.push({ targetType: 'station', targetId: report.resolvedStationId });
  }
  if (report.lineId !== null) {
    targets.push({ targetType: 'line', targetId: report.lineId });
  }
  return targets;
}
