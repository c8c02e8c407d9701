import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { createViewport } from '@gleisfunk/domain/src/map/testing/mapFixtures';
import { NativeMapSurface } from '@gleisfunk/mobile-app/src/services/device/NativeMapSurface';
import { isInBounds } from '@gleisfunk/timetable';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPrivateProject } from '../support/projects';
import { nativeMap } from '../support/reactNativeMapsMock';
import { renderApp } from '../support/renderApp';
import { createRider } from '../support/rider';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../support/reactNativeMapsMock').reactNativeMapsMock,
);

const coordinateForPoint = jest.spyOn(nativeMap, 'coordinateForPoint');
const onMarkerRender = jest.spyOn(nativeMap, 'onMarkerRender');
const { bounds, width, height } = createViewport(timetableIndex.timetable.metadata.center, 130);

function getMarkers() {
  return screen.getAllByTestId('native-marker');
}

function getRenderedMarkerIds() {
  return [...new Set(onMarkerRender.mock.calls.flat())];
}

/** Renders the app with the phone's map surface, and waits until the markers are idle. */
async function showWholeCity() {
  const project = await createPrivateProject();
  await seedReports(project.firestore, [
    { stationId: STATIONS.alexanderplatz },
    { stationId: STATIONS.olympiastadion },
  ]);
  coordinateForPoint.mockImplementation(async ({ x, y }) => ({
    latitude: y === 0 ? bounds.north : bounds.south,
    longitude: x === 0 ? bounds.west : bounds.east,
  }));
  const rider = await createRider(project);
  await renderApp(rider, NativeMapSurface);
  await screen.findByText('Live · 2 reports');

  const layoutEvent = { nativeEvent: { layout: { width, height } } };
  fireEvent(screen.getByTestId('network-map'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('native-map'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  await waitFor(() =>
    expect(getMarkers().some(({ props }) => props.tracksViewChanges)).toBe(false),
  );
  onMarkerRender.mockClear();
  return { project, rider };
}

describe('with 3,000 stations in view', () => {
  it('mounts at most 100 markers', async () => {
    await showWholeCity();

    const { stations } = timetableIndex.timetable;
    expect(stations.filter((station) => isInBounds(station, bounds)).length).toBeGreaterThanOrEqual(
      3000,
    );
    expect(getMarkers().length).toBeLessThanOrEqual(100);
  });

  it('renders one marker for one new report', async () => {
    const { project } = await showWholeCity();

    await seedReport(project.firestore, { stationId: STATIONS.hermannstrasse });
    await screen.findByRole('button', { name: 'Hermannstr., 1 report' });

    expect(getRenderedMarkerIds()).toEqual([`station:${STATIONS.hermannstrasse}`]);
  });

  it('renders no marker for a clock tick', async () => {
    const { rider } = await showWholeCity();

    rider.clock.advance(60_000);
    act(() => rider.stores.clock.getState().tick());

    expect(getRenderedMarkerIds()).toEqual([]);
  });
});
