import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { MINUTE_MS, type LegPlan } from '@gleisfunk/domain';
import { getRoutePoint } from '@gleisfunk/domain/src/trip/testing/tripFixtures';

import type { TestProject } from '../../support/projects';
import { U1_PLAN, U8_PLAN, getLeg } from '../../support/tripData';
import type { Scene, SceneContext } from '../Scene';
import { pressButton, showRoute } from '../sceneActions';
import { startTrip } from '../tripSetup';

const FROM_BERNAUER_STRASSE = { ...U8_PLAN, stationId: 'de:11000:900007110' };
const FROM_WESTEND = {
  lineId: 'suburban:S41',
  direction: 'clockwise',
  stationId: 'de:11000:900026207',
};
const DELAY_AHEAD = { ...U8_SOUTHBOUND, stationId: STATIONS.heinrichHeineStrasse, delayMin: 8 };

function seedRouteReports({ firestore }: TestProject): Promise<unknown> {
  return seedReports(firestore, [
    {
      type: 'disruption',
      stationId: STATIONS.alexanderplatz,
      lineId: 'subway:U5',
      ageMinutes: 4,
      confirmCount: 6,
    },
    { ...DELAY_AHEAD, ageMinutes: 2, confirmCount: 2 },
    { type: 'crowding', stationId: STATIONS.hermannplatz, lineId: 'subway:U8', ageMinutes: 7 },
    { type: 'inspection', stationId: STATIONS.warschauerStrasse, lineId: 'subway:U1' },
  ]);
}

async function openTrip(context: SceneContext, plan: LegPlan, nextPlan?: LegPlan): Promise<void> {
  await startTrip(context, plan, nextPlan);
  await context.navigate('Tabs', { screen: 'Trip' });
  await context.page.getByTestId('trip-timeline').waitFor();
}

async function passStops({ preview }: SceneContext, stopCount: number): Promise<void> {
  await preview.evaluate(({ stores }, count) => {
    const { trip, confirmStop } = stores.trip.getState();
    confirmStop((trip?.leg.boardingIndex ?? 0) + count);
  }, stopCount);
}

async function advanceTime({ preview }: SceneContext, minutes: number): Promise<void> {
  await preview.evaluate(({ clock, stores }, durationMs) => {
    clock.advance(durationMs);
    stores.clock.getState().tick();
  }, minutes * MINUTE_MS);
}

/** Delivers a fix at the stop `stopCount` stops after the boarding stop of `U8_PLAN`. */
async function moveRider({ preview }: SceneContext, stopCount: number): Promise<void> {
  const leg = getLeg(U8_PLAN);
  const point = getRoutePoint(leg, leg.boardingIndex + stopCount, timetableIndex);
  await preview.evaluate(({ location }, position) => location.setPosition(position), point);
}

async function showRide(context: SceneContext): Promise<void> {
  await openTrip(context, FROM_BERNAUER_STRASSE);
  await passStops(context, 2);
  await context.page.getByText('2 stops passed').waitFor();
}

async function showStartTrip(context: SceneContext): Promise<void> {
  await context.navigate('StartTrip', { stationId: STATIONS.alexanderplatz, ...U8_SOUTHBOUND });
  await context.page.getByTestId('start-trip').waitFor();
}

async function showChangeLine(context: SceneContext): Promise<void> {
  await openTrip(context, U8_PLAN, U1_PLAN);
  await passStops(context, 1);
  await pressButton(context, 'Change line');
  await context.page.getByText('Continue by replacement bus').waitFor();
}

const PLANNING_SCENES: Scene[] = [
  {
    name: 'trip-home',
    async show({ navigate, page }) {
      await navigate('Tabs', { screen: 'Trip' });
      await page.getByText('Never miss your stop').waitFor();
    },
  },
  {
    name: 'start-platforms',
    seed: seedRouteReports,
    async show({ navigate, page }) {
      await navigate('StartTrip', { stationId: STATIONS.alexanderplatz });
      await page.getByText('Problems on this line').first().waitFor();
    },
  },
  {
    name: 'start-no-departures',
    show: showRoute('StartTrip', 'No departures here', { stationId: 'de:11000:900100030' }),
  },
  { name: 'change-line-ended', show: showRoute('ChangeLine', 'Your trip has ended') },
  { name: 'start-exit', show: showStartTrip },
  {
    name: 'start-change',
    async show(context) {
      await showStartTrip(context);
      await context.page.getByRole('radio', { name: 'Kottbusser Tor' }).click();
      await pressButton(context, /Add a line/);
      await pressButton(context, /^U-Bahn U1 toward Warschauer/);
      await context.page.getByText('Uhlandstr.').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'start-replace',
    async show(context) {
      await startTrip(context, FROM_WESTEND);
      await showStartTrip(context);
      await context.page.getByTestId('start-trip').click();
      await context.page.getByText('Replace your current trip?').waitFor();
    },
  },
  { name: 'change-line', seed: seedRouteReports, show: showChangeLine },
  {
    name: 'change-line-station',
    async show(context) {
      await showChangeLine(context);
      await pressButton(context, 'Change current station');
      await context.page.getByText('Where are you?').waitFor();
    },
  },
  {
    name: 'change-line-unavailable',
    async show(context) {
      await showChangeLine(context);
      await context.page.getByRole('textbox', { name: 'Find a line' }).fill('U7');
      await context.page.getByText('Not available here').waitFor();
    },
  },
];

const RIDE_SCENES: Scene[] = [
  { name: 'ride', readmeVariant: 'dark', seed: seedRouteReports, show: showRide },
  {
    name: 'ride-waiting',
    seed: seedRouteReports,
    show: (context) => openTrip(context, U8_PLAN, U1_PLAN),
  },
  {
    name: 'ride-estimated',
    seed: seedRouteReports,
    async show(context) {
      await showRide(context);
      await advanceTime(context, 3.2);
      await context.page.getByText(/estimated, no GPS/).waitFor();
    },
  },
  {
    name: 'ride-change-here',
    seed: seedRouteReports,
    async show(context) {
      await openTrip(context, U8_PLAN, U1_PLAN);
      await passStops(context, 4);
      await context.page.getByText('Change to U1').waitFor();
    },
  },
  {
    name: 'ride-arrival',
    async show(context) {
      await openTrip(context, U8_PLAN);
      await pressButton(context, 'I’m on board');
      await advanceTime(context, 7);
      await context.page.getByText('Arrived at Kottbusser Tor?').waitFor();
    },
  },
  {
    name: 'ride-toast',
    seed: seedRouteReports,
    async show(context) {
      await openTrip(context, U8_PLAN);
      await pressButton(context, /^Confirm$/);
      await context.page.getByText('Thanks, that helps other riders.').waitFor();
    },
  },
  {
    name: 'ride-end',
    async show(context) {
      await showRide(context);
      await pressButton(context, 'End trip');
      await context.page.getByText('End this trip?').waitFor();
    },
  },
  {
    name: 'ride-deviation-off-route',
    async show(context) {
      await openTrip(context, U8_PLAN);
      await pressButton(context, 'I’m on board');
      await advanceTime(context, 2);
      await moveRider(context, -1);
      await context.page.getByText('Not on this route?').waitFor();
    },
  },
  {
    name: 'ride-deviation-past-exit',
    async show(context) {
      await openTrip(context, U8_PLAN);
      await pressButton(context, 'I’m on board');
      await moveRider(context, 5);
      await pressButton(context, 'Dismiss alert');
      await context.page.getByText('Missed stop').waitFor();
    },
  },
  {
    name: 'ride-permissions-denied',
    async show(context) {
      await context.preview.evaluate(({ location, notifier }) => {
        location.setPermission('blocked');
        notifier.setPermission('blocked');
      });
      await openTrip(context, FROM_WESTEND);
      await context.page.getByText('Notifications are off').waitFor();
    },
  },
  {
    name: 'ride-offline-replacement-bus',
    async show(context) {
      await openTrip(context, U8_PLAN);
      await pressButton(context, 'Change line');
      await pressButton(context, /Continue by replacement bus/);
      await context.preview.evaluate(({ network }) => network.setConnected(false));
      await context.page
        .getByTestId('active-trip')
        .getByText(/Offline/)
        .waitFor();
    },
  },
  {
    name: 'ride-bus',
    async show(context) {
      await openTrip(context, {
        lineId: 'bus:M29',
        direction: 'de:11000:900048109',
        stationId: STATIONS.moritzplatz,
      });
      await passStops(context, 4);
      await context.page.getByText('4 stops passed').waitFor();
    },
  },
  {
    name: 'alert-banner',
    async show(context) {
      await startTrip(context, U8_PLAN);
      await context.navigate('Tabs', { screen: 'Saved' });
      await seedReport(context.project.firestore, DELAY_AHEAD);
      await context.page.getByTestId('alert-banner').waitFor();
    },
  },
  {
    name: 'summary',
    async show(context) {
      await startTrip(context, FROM_WESTEND);
      await openTrip(context, FROM_BERNAUER_STRASSE);
      await advanceTime(context, 13);
      await passStops(context, 7);
      await context.page.getByTestId('trip-summary').waitFor();
    },
  },
];

export const scenes = [...PLANNING_SCENES, ...RIDE_SCENES];
