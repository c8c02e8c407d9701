import { seedFollows } from '@gleisfunk/dev/seed/accounts';
import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import type { FollowTarget } from '@gleisfunk/domain';

import type { TestProject } from '../../support/projects';
import { createSceneAccount } from '../createSceneAccount';
import type { Scene, SceneContext } from '../Scene';

const FOLLOWS: FollowTarget[] = [
  { targetType: 'line', targetId: 'subway:U8' },
  { targetType: 'line', targetId: 'suburban:S41' },
  { targetType: 'station', targetId: STATIONS.alexanderplatz },
  { targetType: 'station', targetId: STATIONS.kottbusserTor },
];

function seedActiveReports({ firestore }: TestProject): Promise<unknown> {
  const stationId = STATIONS.alexanderplatz;
  return seedReports(firestore, [
    {
      ...U8_SOUTHBOUND,
      stationId: STATIONS.heinrichHeineStrasse,
      delayMin: 8,
      ageMinutes: 2,
      confirmCount: 2,
    },
    { type: 'disruption', stationId, lineId: 'subway:U5', ageMinutes: 4, confirmCount: 6 },
    { type: 'crowding', stationId, lineId: 'subway:U8', ageMinutes: 9 },
    { type: 'inspection', stationId, ageMinutes: 12, confirmCount: 1 },
  ]);
}

async function openSaved(context: SceneContext, follows: FollowTarget[]): Promise<void> {
  await seedFollows(context.project.firestore, await createSceneAccount(context), follows);
  await context.navigate('Tabs', { screen: 'Saved' });
  await context.page.waitForFunction(
    ({ preview, count }) => preview.stores.follows.getState().follows.length === count,
    { preview: context.preview, count: follows.length },
  );
}

async function raiseFollowAlert(context: SceneContext): Promise<void> {
  await openSaved(context, FOLLOWS);
  await seedReport(context.project.firestore, {
    ...U8_SOUTHBOUND,
    stationId: STATIONS.moritzplatz,
    delayMin: 12,
  });
  await context.page.getByLabel('Dismiss alert').waitFor();
}

async function openQuietHours(context: SceneContext): Promise<void> {
  await createSceneAccount(context);
  await context.navigate('NotificationSettings');
  await context.page.getByRole('switch', { name: 'Quiet hours' }).click();
  await context.page.getByText('07:00').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: 'saved',
    seed: seedActiveReports,
    async show(context) {
      await openSaved(context, FOLLOWS);
      await context.page.getByText('Active reports').waitFor();
    },
  },
  {
    name: 'saved-offline-unavailable',
    seed: seedActiveReports,
    async show(context) {
      const removedStation: FollowTarget = { targetType: 'station', targetId: 'removed' };
      await openSaved(context, [...FOLLOWS.slice(0, 2), removedStation]);
      await context.page.getByText('Active reports').waitFor();
      await context.goOffline();
    },
  },
  {
    name: 'saved-empty',
    async show(context) {
      await openSaved(context, []);
      await context.page.getByText('Find a station').waitFor();
    },
  },
  ...(['loading', 'error'] as const).map((status) => ({
    name: `saved-${status}`,
    async show(context: SceneContext) {
      await openSaved(context, []);
      await context.page.getByText('Find a station').waitFor();
      await context.preview.evaluate(({ stores }, state) => stores.follows.setState(state), {
        status,
        hasLoaded: false,
      });
    },
  })),
  {
    name: 'saved-signed-out',
    async show({ navigate, page }) {
      await navigate('Tabs', { screen: 'Saved' });
      await page.getByText('Follow a line or station to see it here.').waitFor();
    },
  },
  {
    name: 'follow-gate',
    async show({ navigate, page }) {
      await navigate('Station', { stationId: STATIONS.alexanderplatz });
      await page.getByRole('button', { name: 'Follow' }).click();
      await page.getByText('Follow with an account').waitFor();
    },
  },
  { name: 'follow-banner', show: raiseFollowAlert },
  {
    name: 'recent-alerts',
    async show(context) {
      await raiseFollowAlert(context);
      await context.preview.evaluate(({ stores }) => {
        const { raiseAlerts, dismissBanner } = stores.alerts.getState();
        const body = 'Alexanderplatz';
        const texts = {
          de: { title: 'Störung auf U5', body },
          en: { title: 'Disruption on U5', body },
          es: { title: 'Incidencia en U5', body },
          tr: { title: 'U5 hattında aksama', body },
        };
        raiseAlerts('follow', [{ reportId: 'ended', reportType: 'disruption', texts }]);
        dismissBanner();
      });
      await context.navigate('RecentAlerts');
      await context.page.getByText('Still active').waitFor();
    },
  },
  {
    name: 'recent-alerts-empty',
    async show({ navigate, page }) {
      await navigate('RecentAlerts');
      await page.getByText('No alerts yet').waitFor();
    },
  },
  { name: 'follow-alert-settings', show: openQuietHours },
  {
    name: 'quiet-hour-picker',
    async show(context) {
      await openQuietHours(context);
      await context.page.getByText('22:00').click();
      await context.page.getByRole('radio', { name: '23:00' }).waitFor();
    },
  },
];
