import * as z from 'zod/mini';

import { instantSchema } from '../time';

/** In ascending order. */
export const BADGE_TIERS = ['anchor', 'buoy', 'harbor_crane', 'landmark_hall'] as const;
export type BadgeTier = (typeof BADGE_TIERS)[number];

export const BADGE_TIER_POINTS: Record<BadgeTier, number> = {
  anchor: 5,
  buoy: 25,
  harbor_crane: 100,
  landmark_hall: 300,
};

/** The confirmation that earns the author a reliable point. */
export const RELIABLE_CONFIRM_COUNT = 2;

/** The document `badgeProgress/{uid}`, which does not exist before the first point. */
export const badgeProgressSchema = z.object({
  tier: z.nullable(z.enum(BADGE_TIERS)),
  reliablePoints: z.int(),
  earnedAt: z.partialRecord(z.enum(BADGE_TIERS), instantSchema),
});
export type BadgeProgress = z.infer<typeof badgeProgressSchema>;

export const INITIAL_BADGE_PROGRESS: BadgeProgress = {
  tier: null,
  reliablePoints: 0,
  earnedAt: {},
};

export interface NextTierProgress {
  tier: BadgeTier;
  remainingPoints: number;
  /** From 0 at the current tier's threshold to 1 at the next tier's. */
  fraction: number;
}

export function getBadgeTier(reliablePoints: number): BadgeTier | null {
  return BADGE_TIERS.filter((tier) => reliablePoints >= BADGE_TIER_POINTS[tier]).pop() ?? null;
}

/** Returns `null` at the highest tier. */
export function getNextTierProgress(reliablePoints: number): NextTierProgress | null {
  const nextTier = BADGE_TIERS.find((tier) => reliablePoints < BADGE_TIER_POINTS[tier]);
  if (nextTier === undefined) {
    return null;
  }
  const currentTier = getBadgeTier(reliablePoints);
  const startPoints = currentTier === null ? 0 : BADGE_TIER_POINTS[currentTier];
  const endPoints = BADGE_TIER_POINTS[nextTier];
  return {
    tier: nextTier,
    remainingPoints: endPoints - reliablePoints,
    fraction: (reliablePoints - startPoints) / (endPoints - startPoints),
  };
}

/** Adds one point. A tier keeps the time at which it was first reached. */
export function addReliablePoint(progress: BadgeProgress, now: number): BadgeProgress {
  const reliablePoints = progress.reliablePoints + 1;
  const tier = getBadgeTier(reliablePoints);
  const earnedAt = tier === null ? progress.earnedAt : { [tier]: now, ...progress.earnedAt };
  return { tier, reliablePoints, earnedAt };
}
