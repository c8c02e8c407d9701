import type { LegPlan } from '@gleisfunk/domain';

import { getLeg } from '../support/tripData';
import type { SceneContext } from './Scene';

/** Starts a trip after the feed has loaded, so that seeded reports raise no alert. */
export async function startTrip(
  { page, preview }: SceneContext,
  plan: LegPlan,
  nextPlan?: LegPlan,
): Promise<void> {
  await page.waitForFunction(() => window.preview?.stores.feed.getState().status === 'live');
  const route = { leg: getLeg(plan), nextLeg: nextPlan ? getLeg(nextPlan) : null };
  await preview.evaluate(
    ({ stores }, value) => stores.trip.getState().startTrip(value, 'station'),
    route,
  );
}
