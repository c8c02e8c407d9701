import { seedEventNotice } from '@gleisfunk/dev/seed/notices';

import { getLeg, U8_PLAN } from '../../support/tripData';
import { seedCityReports } from '../cityReports';
import type { Scene, SceneContext } from '../Scene';
import { setFeedStatus } from '../sceneActions';

/** The wheel distance at which d3-zoom doubles the scale. */
const WHEEL_DELTA_PER_DOUBLING = -500;
const ZOOM_SETTLE_DELAY_MS = 500;
const ALEXANDERPLATZ_POSITION = { lat: 52.5215, lon: 13.4125 };

function waitForReports({ page }: SceneContext): Promise<void> {
  return page.getByText('Live · 14 reports').waitFor();
}

async function zoomMap({ page }: SceneContext, doublingCount: number): Promise<void> {
  await page.mouse.move(195, 300);
  // Chromium divides the delta by the device scale factor.
  const scaleFactor = await page.evaluate(() => window.devicePixelRatio);
  await page.mouse.wheel(0, doublingCount * WHEEL_DELTA_PER_DOUBLING * scaleFactor);
  await page.waitForTimeout(ZOOM_SETTLE_DELAY_MS);
}

async function locateAtAlexanderplatz(context: SceneContext): Promise<void> {
  await waitForReports(context);
  await context.preview.evaluate(({ location }, position) => {
    location.setPermission('granted');
    location.setPosition(position);
  }, ALEXANDERPLATZ_POSITION);
  await context.page.getByRole('button', { name: 'Locate me' }).click();
  await context.page.getByRole('button', { name: 'Alexanderplatz/Memhardstr.' }).waitFor();
}

function createFeedScene(status: 'connecting' | 'error'): Scene {
  return {
    name: `map-feed-${status}`,
    show: (context) => setFeedStatus(context, status),
  };
}

export const scenes: Scene[] = [
  {
    name: 'map',
    readmeVariant: 'light',
    seed: (project) => Promise.all([seedCityReports(project), seedEventNotice(project.firestore)]),
    async show(context) {
      await waitForReports(context);
      await context.page.getByText('Cup match at Olympiastadion').waitFor();
    },
  },
  {
    name: 'map-zoom-city',
    seed: seedCityReports,
    async show(context) {
      await waitForReports(context);
      await zoomMap(context, -2);
    },
  },
  {
    name: 'map-zoom-district',
    seed: seedCityReports,
    async show(context) {
      await locateAtAlexanderplatz(context);
      await zoomMap(context, -1.5);
    },
  },
  { name: 'map-zoom-neighborhood', seed: seedCityReports, show: locateAtAlexanderplatz },
  {
    name: 'map-zoom-street',
    seed: seedCityReports,
    async show(context) {
      await locateAtAlexanderplatz(context);
      await zoomMap(context, 1.2);
    },
  },
  {
    name: 'map-sheet-expanded',
    seed: seedCityReports,
    async show(context) {
      await waitForReports(context);
      await context.page.getByRole('button', { name: 'Filter by type' }).click();
      await context.page.getByTestId('happening-now-toggle').click();
      await context.page.getByRole('button', { name: /^Happening now/, expanded: true }).waitFor();
    },
  },
  {
    name: 'map-sheet-point',
    seed: seedCityReports,
    async show(context) {
      await waitForReports(context);
      await zoomMap(context, -1.5);
      await context.page.getByRole('button', { name: 'Point on the map, 2 reports' }).click();
      await context.page.getByText('15 min late').waitFor();
    },
  },
  {
    name: 'map-with-trip',
    seed: seedCityReports,
    async show(context) {
      await waitForReports(context);
      await context.preview.evaluate(
        ({ stores }, leg) => stores.trip.getState().startTrip({ leg, nextLeg: null }, 'station'),
        getLeg(U8_PLAN),
      );
    },
  },
  { name: 'map-feed-empty', show: ({ page }) => page.getByText('No reports').waitFor() },
  createFeedScene('connecting'),
  createFeedScene('error'),
  {
    name: 'map-feed-offline',
    seed: seedCityReports,
    async show(context) {
      await waitForReports(context);
      await context.goOffline();
      await context.page.getByText(/^Offline – last updated/).waitFor();
    },
  },
  {
    name: 'map-message-location',
    seed: seedCityReports,
    async show({ page, preview }) {
      await preview.evaluate(({ location }) => location.setPermission('blocked'));
      await page.getByRole('button', { name: 'Locate me' }).click();
      await page.getByText('Location is off').waitFor();
    },
  },
  {
    name: 'map-message-sign-in',
    seed: seedCityReports,
    async show({ page, preview }) {
      await page.waitForFunction(() => window.preview?.stores.session.getState().user);
      await preview.evaluate(({ stores }) => stores.session.setState({ signInFailure: 'refused' }));
      await page.getByText('Couldn’t sign you in').waitFor();
    },
  },
  {
    name: 'pick-location',
    async show({ page, preview }) {
      await preview.evaluate(({ location }, position) => {
        location.setPermission('granted');
        location.setPosition(position);
      }, ALEXANDERPLATZ_POSITION);
      await page.getByRole('button', { name: 'Report', exact: true }).click();
      await page.getByText('Show nearby stations').click();
      await page.getByText('Update location').waitFor();
    },
  },
  {
    name: 'pick-location-denied',
    async show({ page, preview }) {
      await preview.evaluate(({ location }) => location.setPermission('blocked'));
      await page.getByRole('button', { name: 'Report', exact: true }).click();
      await page.getByText('Show nearby stations').click();
      await page.getByText('Location is off').waitFor();
    },
  },
  {
    name: 'pick-point',
    async show({ page }) {
      await page.getByRole('button', { name: 'Report', exact: true }).click();
      await page.getByText('Pick a point on the map').click();
      await page.getByText('Use this point').waitFor();
    },
  },
];
