import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { seedReports } from '@gleisfunk/dev/seed/reports';
import { CITY_TIME_ZONE } from '@gleisfunk/dev/seed/timetable';
import { addCalendarDays, getCityTime } from '@gleisfunk/domain';

import type { TestProject } from '../../support/projects';
import { signInAsModerator } from '../moderatorSetup';
import type { Scene, SceneContext } from '../Scene';

const EMPTY_TEXT = { title: '', body: '' };

function seedFlaggedReports({ firestore }: TestProject): Promise<unknown> {
  return seedReports(firestore, [
    {
      ...U8_SOUTHBOUND,
      id: 'hidden-report',
      type: 'inspection',
      stationId: STATIONS.hermannplatz,
      comment: 'Two inspectors on the platform, near the stairs.',
      ageMinutes: 6,
      confirmCount: 2,
      flagCount: 5,
      state: 'hidden',
      reviewStatus: 'pending',
    },
    {
      id: 'visible-report',
      type: 'disruption',
      stationId: STATIONS.alexanderplatz,
      comment: 'Cheap phones at example.com!!!',
      ageMinutes: 3,
      denyCount: 2,
      flagCount: 3,
      reviewStatus: 'pending',
    },
  ]);
}

async function seedNotices({ firestore }: TestProject): Promise<void> {
  const today = getCityTime(Date.now(), CITY_TIME_ZONE).date;
  const seedGermanNotice = (title: string, dayCount: number, stationIds: string[]) =>
    seedEventNotice(firestore, {
      date: addCalendarDays(today, dayCount),
      stationIds,
      texts: {
        de: { title, body: 'Plane mehr Zeit ein.' },
        en: EMPTY_TEXT,
        es: EMPTY_TEXT,
        tr: EMPTY_TEXT,
      },
    });
  await seedEventNotice(firestore);
  await seedGermanNotice('Konzert an der Warschauer Straße', 0, [STATIONS.warschauerStrasse]);
  await seedGermanNotice('Demonstration in Mitte', 0, [STATIONS.stadtmitte]);
  await seedGermanNotice('Straßenfest in Kreuzberg', 5, [STATIONS.kottbusserTor]);
  await seedGermanNotice('Lange Nacht der Museen', 12, []);
}

async function openAdmin(context: SceneContext, sectionName = 'Flagged'): Promise<void> {
  await signInAsModerator(context);
  await context.navigate('Admin');
  await context.page.getByRole('radio', { name: sectionName }).click();
}

async function openNewNotice(context: SceneContext): Promise<void> {
  await openAdmin(context, 'Notices');
  await context.page.getByRole('button', { name: 'New notice' }).click();
}

async function openExistingNotice(context: SceneContext): Promise<void> {
  await openAdmin(context, 'Notices');
  await context.page.getByRole('button', { name: /Cup match.*Berlin Hauptbahnhof/ }).click();
  await context.page.getByText('Edit notice').waitFor();
}

function showQueueStatus(status: 'connecting' | 'error'): Scene['show'] {
  return async (context) => {
    await openAdmin(context);
    await context.preview.evaluate(({ stores }, state) => stores.reviewQueue.setState(state), {
      status,
    });
  };
}

export const scenes: Scene[] = [
  { name: 'review-queue', seed: seedFlaggedReports, show: openAdmin },
  { name: 'review-queue-empty', show: openAdmin },
  { name: 'review-queue-loading', show: showQueueStatus('connecting') },
  { name: 'review-queue-error', show: showQueueStatus('error') },
  {
    name: 'review-queue-offline',
    seed: seedFlaggedReports,
    async show(context) {
      await openAdmin(context);
      await context.goOffline();
      await context.page.getByRole('button', { name: 'Keep' }).first().click();
      await context.page.getByText('The server can’t be reached').waitFor();
    },
  },
  {
    name: 'review-queue-unavailable',
    async show(context) {
      await openAdmin(context);
      await context.goOffline();
    },
  },
  {
    name: 'hide-report',
    seed: seedFlaggedReports,
    async show(context) {
      await signInAsModerator(context);
      await context.navigate('ReportDetail', { reportId: 'visible-report' });
      await context.page.getByRole('button', { name: 'Hide as moderator' }).click();
    },
  },
  {
    name: 'moderator-settings',
    seed: seedFlaggedReports,
    async show(context) {
      await signInAsModerator(context);
      await context.navigate('Tabs', { screen: 'Settings' });
    },
  },
  { name: 'notice-list', seed: seedNotices, show: (context) => openAdmin(context, 'Notices') },
  { name: 'notice-list-empty', show: (context) => openAdmin(context, 'Notices') },
  { name: 'notice-editor', seed: seedNotices, show: openExistingNotice },
  {
    name: 'notice-editor-invalid',
    async show(context) {
      await openNewNotice(context);
      await context.page.getByRole('button', { name: 'Publish notice' }).click();
    },
  },
  {
    name: 'notice-editor-date',
    seed: seedNotices,
    async show(context) {
      await openNewNotice(context);
      await context.page.getByRole('button', { name: /All day/ }).click();
    },
  },
  {
    name: 'notice-editor-stations',
    async show(context) {
      await openNewNotice(context);
      await context.page.getByRole('button', { name: 'Add a station' }).click();
      await context.page.getByRole('textbox', { name: /Search/ }).fill('olympia');
    },
  },
  {
    name: 'notice-editor-delete',
    seed: seedNotices,
    async show(context) {
      await openExistingNotice(context);
      await context.page.getByRole('button', { name: 'Delete notice' }).click();
    },
  },
  {
    name: 'notice-banners',
    seed: seedNotices,
    show: ({ page }) => page.getByText('+2', { exact: true }).waitFor(),
  },
  {
    name: 'notice',
    seed: seedNotices,
    async show({ page, navigate }) {
      await navigate('Station', { stationId: STATIONS.olympiastadion });
      await page
        .getByRole('button', { name: /Cup match/ })
        .last()
        .click();
      await page.getByText('Affected stations').waitFor();
    },
  },
  {
    name: 'notice-ended',
    show: ({ navigate }) => navigate('EventNotice', { noticeId: 'deleted-notice' }),
  },
];
