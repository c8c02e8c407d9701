import { seedBadgeProgress, seedProfile, seedWeeklyScore } from '@gleisfunk/dev/seed/accounts';

import type { TestProject } from '../../support/projects';
import { createSceneAccount } from '../createSceneAccount';
import type { Scene, SceneContext } from '../Scene';

const SCORES_BY_EMOJI = { '🦊': 21, '🐙': 17, '🌵': 9, '🐢': 8 };

async function seedOtherRiders({ firestore }: TestProject): Promise<void> {
  for (const [emoji, score] of Object.entries(SCORES_BY_EMOJI)) {
    await seedProfile(firestore, `rider-${score}`, { emoji, weeklyOptIn: true });
    await seedWeeklyScore(firestore, `rider-${score}`, score);
  }
}

/** Returns the uid. Seeding the points counts as reaching their tier. */
async function earnPoints(context: SceneContext, reliablePoints: number): Promise<string> {
  const { page, preview, project } = context;
  const userId = await createSceneAccount(context);
  await page.waitForFunction(({ stores }) => stores.badges.getState().progress, preview);
  await seedBadgeProgress(project.firestore, userId, reliablePoints);
  return userId;
}

async function openBadges({ navigate, page }: SceneContext): Promise<void> {
  await navigate('Tabs', { screen: 'Badges' });
  await page.getByText('My badges').waitFor();
}

async function dismissCelebration({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
}

export const scenes: Scene[] = [
  {
    name: 'badges',
    readmeVariant: 'light',
    needsFunctions: true,
    seed: seedOtherRiders,
    async show(context) {
      const { page, preview, project } = context;
      await seedWeeklyScore(project.firestore, await earnPoints(context, 38), 12);
      await preview.evaluate(({ stores }) => stores.weeklyRanking.getState().setOptIn(true));
      await openBadges(context);
      await dismissCelebration(context);
      await page.getByText('You', { exact: true }).waitFor();
    },
  },
  {
    name: 'badges-first-visit',
    needsFunctions: true,
    async show(context) {
      await createSceneAccount(context);
      await openBadges(context);
      await context.page.getByText('Nobody here yet').waitFor();
    },
  },
  {
    name: 'badges-celebration',
    async show(context) {
      await earnPoints(context, 5);
      await openBadges(context);
      await context.page.getByText('New badge!').waitFor();
    },
  },
  {
    name: 'badges-highest-tier-offline',
    async show(context) {
      const { page, preview, goOffline } = context;
      await earnPoints(context, 312);
      await page.waitForFunction(({ stores }) => stores.badges.getState().progress?.tier, preview);
      await goOffline();
      await openBadges(context);
      await dismissCelebration(context);
      await page.getByText('You’re offline').waitFor();
    },
  },
  ...(['loading', 'error'] as const).map((status) => ({
    name: `badges-${status}`,
    async show(context: SceneContext) {
      await createSceneAccount(context);
      await openBadges(context);
      await context.page.getByText('Your tier').waitFor();
      await context.preview.evaluate(({ stores }, state) => stores.badges.setState(state), {
        status,
        progress: null,
      });
    },
  })),
  { name: 'badges-signed-out', show: openBadges },
];
