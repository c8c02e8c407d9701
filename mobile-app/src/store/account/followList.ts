import { followTargetSchema, type FollowTarget, type FollowTargetType } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import * as z from 'zod/mini';

export const namedFollowSchema = z.extend(followTargetSchema, {
  createdAt: z.number(),
  /** The last name that this device saw, for a target that a timetable refresh removes. */
  name: z.nullable(z.string()),
});
export type NamedFollow = z.infer<typeof namedFollowSchema>;

export const followChangeSchema = z.object({ follow: namedFollowSchema, isFollowed: z.boolean() });
export type FollowChange = z.infer<typeof followChangeSchema>;

export function isSameTarget(first: FollowTarget, second: FollowTarget): boolean {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}

/** Takes the name from `index`, or else from `knownFollows`. */
export function addTargetName(
  { targetType, targetId, createdAt }: Omit<NamedFollow, 'name'>,
  index: TimetableIndex,
  knownFollows: readonly NamedFollow[],
): NamedFollow {
  const currentName =
    targetType === 'line' ? index.getLine(targetId)?.shortName : index.getStation(targetId)?.name;
  const knownFollow = knownFollows.find((follow) => isSameTarget(follow, { targetType, targetId }));
  return { targetType, targetId, createdAt, name: currentName ?? knownFollow?.name ?? null };
}

export function applyFollowChange(
  follows: readonly NamedFollow[],
  { follow, isFollowed }: FollowChange,
): NamedFollow[] {
  const otherFollows = follows.filter((other) => !isSameTarget(other, follow));
  return isFollowed ? [...otherFollows, follow] : otherFollows;
}

export function getTargetIds(
  follows: readonly FollowTarget[],
  targetType: FollowTargetType,
): ReadonlySet<string> {
  return new Set(
    follows.filter((follow) => follow.targetType === targetType).map(({ targetId }) => targetId),
  );
}
