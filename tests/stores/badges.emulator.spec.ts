import { seedBadgeProgress, seedWeeklyScore } from '@gleisfunk/dev/seed/accounts';

import { createRegisteredRider, signInOnNewDevice } from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { waitUntil } from '../support/waitUntil';

const getBadges = (rider) => rider.stores.badges.getState();
const getRanking = (rider) => rider.stores.weeklyRanking.getState();

async function setPoints(project, rider, reliablePoints) {
  // The emulator can stream concurrent writes out of order, and the SDK then drops one as outdated.
  await waitUntil(() => Object.keys(rider.stores.profile.getState().pendingChanges).length === 0);
  await seedBadgeProgress(project.firestore, await rider.getUserId(), reliablePoints);
  await waitUntil(() => getBadges(rider).progress.reliablePoints === reliablePoints);
}

it('counts a tier once, when it is reached', async () => {
  const project = await createPrivateProject();
  const { rider } = await createRegisteredRider(project);
  rider.stores.usage.getState().setConsent(true);

  await setPoints(project, rider, 4);
  await setPoints(project, rider, 5);
  await rider.restart();
  await setPoints(project, rider, 6);

  expect(rider.analytics.getCounts().tierReached).toBe(1);
});

it('does not repeat a dismissed celebration after a restart', async () => {
  const project = await createPrivateProject();
  const { rider } = await createRegisteredRider(project);
  await setPoints(project, rider, 5);
  getBadges(rider).dismissCelebration();

  await rider.restart();
  await waitUntil(() => getBadges(rider).status === 'ready');

  expect(getBadges(rider).tierToCelebrate).toBeNull();
});

it.each([
  ['celebrates a tier from today', 25, 'buoy'],
  ['does not celebrate an older tier', 38, null],
])('%s after a sign-in', async (_description, reliablePoints, expectedTier) => {
  const project = await createPrivateProject();
  const { account } = await createRegisteredRider(project);
  await seedBadgeProgress(project.firestore, account.userId, reliablePoints);

  const rider = await signInOnNewDevice(project, account);

  expect(getBadges(rider).tierToCelebrate).toBe(expectedTier);
});

it('keeps the progress through an offline start', async () => {
  const project = await createPrivateProject();
  const { rider } = await createRegisteredRider(project);
  await setPoints(project, rider, 38);

  await rider.restart(rider.network.disconnect);
  await waitUntil(() => getBadges(rider).status === 'offline');

  expect(getBadges(rider).progress).toMatchObject({ tier: 'buoy', reliablePoints: 38 });
});

it('removes the rider from the weekly list at once on an opt-out, also offline', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createRegisteredRider(project);
  await seedWeeklyScore(project.firestore, account.userId, 3);
  await getRanking(rider).refreshRanking();
  getRanking(rider).setOptIn(true);
  await waitUntil(() => getRanking(rider).entries.length === 1);
  rider.network.disconnect();

  getRanking(rider).setOptIn(false);

  expect(getRanking(rider).entries).toEqual([]);
});

it('counts changes of the weekly opt-in', async () => {
  const { rider } = await createRegisteredRider(await createPrivateProject());
  rider.stores.usage.getState().setConsent(true);

  getRanking(rider).setOptIn(true);
  getRanking(rider).setOptIn(false);

  expect(rider.analytics.getCounts()).toMatchObject({
    'weeklyOptInChanged:on': 1,
    'weeklyOptInChanged:off': 1,
  });
});
