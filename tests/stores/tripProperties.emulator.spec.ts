import { createFakeLocalNotifier } from '@gleisfunk/dev/fakes/fakeLocalNotifier';
import { createFakeLocationProvider } from '@gleisfunk/dev/fakes/fakeLocationProvider';
import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import {
  createLeg,
  createReport,
  getChangeOptions,
  getTripProgress,
  tripSchema,
} from '@gleisfunk/domain';
import { getRoutePoint, movePoint } from '@gleisfunk/domain/src/trip/testing/tripFixtures';
import { createTripStores } from '@gleisfunk/mobile-app/src/store/trip/createTripStores';
import * as fc from 'fast-check';

import { createPrivateProject } from '../support/projects';
import { createOnlineRider, createReportContent } from '../support/reportData';

const SEED = 20261005;

const commandArbitrary = fc.record({
  kind: fc.constantFrom(
    'deliverFix',
    'deliverFix',
    'confirmStop',
    'boardVehicle',
    'advanceClock',
    'addReport',
    'addReport',
    'confirmReports',
    'changeLine',
    'restart',
  ),
  value: fc.nat(999),
});
const scenarioArbitrary = fc.record({
  boardingValue: fc.nat(999),
  commands: fc.array(commandArbitrary, { minLength: 12, maxLength: 20 }),
});

/** Runs trip stores of their own on the rider's core stores, which makes a restart cheap. */
async function createTripRunner(rider) {
  const device = {
    deviceClock: rider.clock,
    localNotifier: createFakeLocalNotifier(),
    locationProvider: createFakeLocationProvider(rider.clock),
    storage: createMemoryStorage(),
  };
  const cleanups = [];
  const runner = {
    alertedReportIds: [],
    stop: () => cleanups.splice(0).forEach((cleanup) => cleanup()),
  };
  runner.restart = async () => {
    runner.stop();
    const context = {
      ...device,
      addCleanup: (cleanup) => cleanups.push(cleanup),
      addDataEraser: () => {},
    };
    runner.stores = await createTripStores(context, rider.stores);
    runner.stores.alerts.subscribe(({ recentAlerts }, previous) => {
      const newAlerts = recentAlerts.filter((alert) => !previous.recentAlerts.includes(alert));
      runner.alertedReportIds.push(...newAlerts.map(({ reportId }) => reportId));
    });
  };
  await runner.restart();
  return runner;
}

function runCommand(rider, runner, { kind, value }) {
  const { clock, feed } = rider.stores;
  const { trip, ...actions } = runner.stores.trip.getState();
  const { leg } = trip;
  const { serverReports } = feed.getState();
  const stop = leg.stops[value % leg.stops.length];
  const commands = {
    deliverFix() {
      const point = getRoutePoint(leg, (value / 999) * (leg.stops.length - 1), timetableIndex);
      const fix = { ...movePoint(point, value % 90, 0), accuracyMeters: value % 150 };
      actions.applyFix({ ...fix, timestamp: rider.clock.getNow() });
    },
    confirmStop: () =>
      actions.confirmStop(leg.boardingIndex + (value % (leg.exitIndex - leg.boardingIndex))),
    boardVehicle: actions.boardVehicle,
    advanceClock() {
      rider.clock.advance(value * 300);
      clock.getState().tick();
    },
    addReport() {
      const content = createReportContent({
        stationId: stop.stationId,
        lineId: value % 2 ? leg.line.id : null,
      });
      const fields = {
        id: `report-${serverReports.length}`,
        authorEmoji: '🦊',
        createdAt: clock.getState().getNow(),
      };
      feed.setState({ serverReports: [...serverReports, createReport(content, fields)] });
    },
    confirmReports: () =>
      feed.setState({
        serverReports: serverReports.map((report) => ({
          ...report,
          confirmCount: report.confirmCount + 1,
        })),
      }),
    changeLine() {
      const options = getChangeOptions(stop.stationId, null, timetableIndex).flatMap(
        (group) => group.options,
      );
      if (options.length > 0) {
        actions.changeLine(createLeg(options[value % options.length], timetableIndex));
      }
    },
    restart: runner.restart,
  };
  return commands[kind]();
}

async function runScenario(rider, sequence, { boardingValue, commands }) {
  rider.stores.feed.setState({ serverReports: [] });
  const runner = await createTripRunner(rider);
  const stopIndex = boardingValue % (sequence.stationIds.length - 1);
  const option = { line: timetableIndex.getLine(sequence.lineId), sequence, stopIndex };
  runner.stores.trip
    .getState()
    .startTrip({ leg: createLeg(option, timetableIndex), nextLeg: null }, 'station');

  const states = [];
  for (const command of commands) {
    await runCommand(rider, runner, command);
    const { trip } = runner.stores.trip.getState();
    if (trip === null) {
      break;
    }
    states.push({ trip, progress: getTripProgress(trip, rider.stores.clock.getState().getNow()) });
  }
  runner.stop();
  return {
    name: `${sequence.lineId} ${sequence.direction}`,
    states,
    alertedReportIds: runner.alertedReportIds,
  };
}

async function runAllSequences() {
  const rider = await createOnlineRider(await createPrivateProject());
  rider.network.disconnect();
  const { stopSequences } = timetableIndex.timetable;
  const scenarios = fc.sample(scenarioArbitrary, { seed: SEED, numRuns: stopSequences.length });
  const results = [];
  for (const [index, sequence] of stopSequences.entries()) {
    results.push(await runScenario(rider, sequence, scenarios[index]));
  }
  return results;
}

let pendingResults;

function getResults() {
  return (pendingResults ??= runAllSequences());
}

it('keeps the index in range on every bundled sequence', async () => {
  const isInRange = ({ trip, progress }) =>
    tripSchema.safeParse(trip).success &&
    progress.stopIndex >= trip.position.stopIndex &&
    progress.stopIndex <= trip.leg.exitIndex;
  const failures = (await getResults()).filter(({ states }) => !states.every(isInRange));
  expect(failures.map(({ name }) => name)).toEqual([]);
});

it('alerts no report twice on any bundled sequence', async () => {
  const results = await getResults();
  const failures = results.filter(({ alertedReportIds: ids }) => new Set(ids).size < ids.length);
  expect(results.flatMap(({ alertedReportIds }) => alertedReportIds).length).toBeGreaterThan(
    results.length,
  );
  expect(failures.map(({ name }) => name)).toEqual([]);
});
