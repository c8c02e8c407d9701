import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedInspectionStats } from '@gleisfunk/dev/seed/inspectionStats';

import { seedCityReports } from '../cityReports';
import type { Scene } from '../Scene';
import { setFeedStatus, showRoute } from '../sceneActions';

const alexanderplatz = { stationId: STATIONS.alexanderplatz };

function createFeedScene(status: 'connecting' | 'error'): Scene {
  return {
    name: `station-feed-${status}`,
    async show(context) {
      await showRoute('Station', 'Inspection history', alexanderplatz)(context);
      await setFeedStatus(context, status);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'station',
    readmeVariant: 'light',
    seed: seedCityReports,
    show: showRoute('Station', '6 confirmed', alexanderplatz),
  },
  {
    name: 'station-no-reports',
    show: showRoute('Station', 'No reports', { stationId: STATIONS.kottbusserTor }),
  },
  {
    name: 'station-offline',
    seed: seedCityReports,
    async show(context) {
      await showRoute('Station', '1 confirmed', { stationId: STATIONS.stadtmitte })(context);
      await context.goOffline();
    },
  },
  createFeedScene('connecting'),
  createFeedScene('error'),
  {
    name: 'station-long-name',
    show: showRoute('Station', 'Inspection history', { stationId: 'de:11000:900191501' }),
  },
  {
    name: 'station-unknown',
    show: showRoute('Station', 'Station not found', { stationId: 'removed' }),
  },
  {
    name: 'line',
    seed: seedCityReports,
    show: showRoute('Line', '8 min late', { lineId: 'subway:U8' }),
  },
  { name: 'line-no-reports', show: showRoute('Line', 'No reports', { lineId: 'subway:U4' }) },
  { name: 'line-ring', show: showRoute('Line', 'No reports', { lineId: 'suburban:S41' }) },
  { name: 'line-unknown', show: showRoute('Line', 'Line not found', { lineId: 'removed' }) },
  {
    name: 'history',
    seed: ({ firestore }) => seedInspectionStats(firestore, STATIONS.alexanderplatz, 46),
    show: showRoute('InspectionHistory', 'By hour of day', alexanderplatz),
  },
  {
    name: 'history-not-enough-data',
    show: showRoute('InspectionHistory', 'Not enough data', alexanderplatz),
  },
  {
    name: 'history-offline',
    async show(context) {
      await context.goOffline();
      await showRoute('InspectionHistory', 'You’re offline', alexanderplatz)(context);
    },
  },
  {
    name: 'history-error',
    async show(context) {
      await showRoute('InspectionHistory', 'Not enough data', alexanderplatz)(context);
      await context.preview.evaluate(
        ({ stores }, stationId) =>
          stores.inspectionHistory.setState({
            resultsByStationId: { [stationId]: { status: 'error' } },
          }),
        STATIONS.alexanderplatz,
      );
    },
  },
  {
    name: 'history-loading',
    async show(context) {
      await showRoute('InspectionHistory', 'Not enough data', alexanderplatz)(context);
      await context.page.waitForFunction(
        () => window.preview?.stores.feed.getState().status === 'live',
      );
      await context.preview.evaluate(({ stores }) =>
        stores.inspectionHistory.setState({ resultsByStationId: {} }),
      );
    },
  },
];
