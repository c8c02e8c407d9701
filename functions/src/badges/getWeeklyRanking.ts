import {
  COLLECTIONS,
  getWeekStart,
  WEEKLY_RANKING_SIZE,
  type WeeklyRanking,
  type WeeklyRankingEntry,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';

import type { CallerContext } from '../shared/context';
import { readPages } from '../shared/paging';
import { readProfiles } from '../shared/profiles';
import { loadTimeZone } from '../shared/timetable';

const PAGE_SIZE = 30;

const weeklyScoreSchema = z.object({ userId: z.string(), score: z.int() });

/**
 * Reads the opt-in from each profile, so that a change applies to the next call. Of two equal
 * scores, the one that was reached first ranks higher.
 */
export async function getWeeklyRanking(context: CallerContext): Promise<WeeklyRanking> {
  const weekStart = getWeekStart(context.now, await loadTimeZone(context));
  const scoreQuery = context.firestore
    .collection(COLLECTIONS.weeklyScores)
    .where('weekStart', '==', weekStart)
    .orderBy('score', 'desc')
    .orderBy('updatedAt');

  const entries: WeeklyRankingEntry[] = [];
  for await (const documents of readPages(scoreQuery, PAGE_SIZE)) {
    const scores = documents.map((document) => weeklyScoreSchema.parse(document.data()));
    const userIds = scores.map(({ userId }) => userId);
    const profiles = await readProfiles(context.firestore, userIds);
    for (const { userId, score } of scores) {
      const profile = profiles.get(userId);
      if (profile?.weeklyOptIn) {
        entries.push({ emoji: profile.emoji, score, isCaller: userId === context.userId });
      }
    }
    if (entries.length >= WEEKLY_RANKING_SIZE) {
      break;
    }
  }
  return { weekStart, entries: entries.slice(0, WEEKLY_RANKING_SIZE) };
}
