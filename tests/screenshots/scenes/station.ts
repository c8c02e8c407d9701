import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedInspectionStats } from '@gleisfunk/dev/seed/inspectionStats';

import { seedCityReports } from '../cityReports';
import type { Scene } from '../Scene';

const alexanderplatz = { stationId: STATIONS.alexanderplatz };

function showRoute(routeName: string, params: object, expectedText: string): Scene['show'] {
  return async ({ navigate, page }) => {
    await navigate(routeName, params);
    await page.getByText(expectedText).last().waitFor();
  };
}

export const scenes: Scene[] = [
  {
    name: 'station',
    isInReadme: true,
    seed: seedCityReports,
    show: showRoute('Station', alexanderplatz, '6 confirmed'),
  },
  {
    name: 'station-no-reports',
    show: showRoute('Station', { stationId: STATIONS.kottbusserTor }, 'No reports'),
  },
  {
    name: 'station-offline',
    seed: seedCityReports,
    async show(context) {
      await showRoute('Station', { stationId: STATIONS.stadtmitte }, '1 confirmed')(context);
      await context.goOffline();
    },
  },
  {
    name: 'station-unknown',
    show: showRoute('Station', { stationId: 'removed' }, 'Station not found'),
  },
  {
    name: 'line',
    seed: seedCityReports,
    show: showRoute('Line', { lineId: 'subway:U8' }, '8 min late'),
  },
  { name: 'line-no-reports', show: showRoute('Line', { lineId: 'subway:U4' }, 'No reports') },
  { name: 'line-ring', show: showRoute('Line', { lineId: 'suburban:S41' }, 'No reports') },
  { name: 'line-unknown', show: showRoute('Line', { lineId: 'removed' }, 'Line not found') },
  {
    name: 'history',
    isInReadme: true,
    seed: ({ firestore }) => seedInspectionStats(firestore, STATIONS.alexanderplatz, 46),
    show: showRoute('InspectionHistory', alexanderplatz, 'By hour of day'),
  },
  {
    name: 'history-not-enough-data',
    show: showRoute('InspectionHistory', alexanderplatz, 'Not enough data'),
  },
  {
    name: 'history-offline',
    async show(context) {
      await context.goOffline();
      await showRoute('InspectionHistory', alexanderplatz, 'You’re offline')(context);
    },
  },
  {
    name: 'history-loading',
    async show(context) {
      await showRoute('InspectionHistory', alexanderplatz, 'Not enough data')(context);
      await context.page.waitForFunction(
        () => window.preview?.stores.feed.getState().status === 'live',
      );
      await context.preview.evaluate(({ stores }) =>
        stores.inspectionHistory.setState({ resultsByStationId: {} }),
      );
    },
  },
];
