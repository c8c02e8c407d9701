import * as z from 'zod/mini';

export const WEEKLY_RANKING_SIZE = 10;

export const weeklyRankingSchema = z.object({
  /** The Monday, as `YYYY-MM-DD`. */
  weekStart: z.string(),
  /** By descending score. An entry holds no uid. */
  entries: z.array(z.object({ emoji: z.string(), score: z.int(), isCaller: z.boolean() })),
});
export type WeeklyRanking = z.infer<typeof weeklyRankingSchema>;
export type WeeklyRankingEntry = WeeklyRanking['entries'][number];

export function getWeeklyScoreId(weekStart: string, userId: string): string {
  return `${weekStart}_${userId}`;
}
