import {
  applyFix,
  boardVehicle,
  changeExit,
  changeRoute,
  confirmStop,
  createTrip,
  getRouteAfterChange,
  hasArrived,
  hasTimedOut,
  markReportsAsListed,
  summarizeTrip,
  switchToReplacementBus,
  tripSchema,
  tripSummarySchema,
  type Trip,
  type TripLeg,
  type TripRoute,
  type TripSummary,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createMatchSelector, type TripMatches } from './createMatchSelector';
import type { TripPreferencesStore } from './createTripPreferencesStore';

const storedTripSchema = z.object({
  trip: z.nullable(tripSchema),
  /** Of the last trip, until the rider closes it. */
  summary: z.nullable(tripSummarySchema),
});
type StoredTrip = z.infer<typeof storedTripSchema>;

/** An action on a trip does nothing if the trip has ended in the meantime. */
interface TripState extends StoredTrip {
  /** Empty without a trip. It keeps its identity while its content is unchanged. */
  matchesByReportId: TripMatches;
  /** Replaces a running trip. */
  startTrip(route: TripRoute, source: 'station' | 'recent'): void;
  endTrip(): void;
  dismissSummary(): void;
  boardVehicle(): void;
  /** At the exit of the last leg, this ends the trip. */
  confirmStop(stopIndex: number): void;
  applyFix(fix: LocationFix): void;
  changeExit(exitIndex: number | null): void;
  changeLine(leg: TripLeg): void;
  takePlannedChange(): void;
  switchToReplacementBus(stopIndex: number): void;
  dismissQuestion(reportId: string): void;
  countAlertedReports(reportCount: number): void;
}

export type TripStore = StoreApi<TripState>;

const NO_TRIP: StoredTrip = { trip: null, summary: null };

export async function createTripStore(
  context: StoreContext,
  sources: CoreStores & { tripPreferences: TripPreferencesStore },
): Promise<TripStore> {
  const { clock, reports, timetable, tripPreferences, usage } = sources;
  const { getNow } = clock.getState();
  const { track } = usage.getState();
  const persistedTrip = createPersistedValue(context.storage, {
    key: 'trip',
    version: 1,
    schema: storedTripSchema,
  });
  const storedTrip = (await persistedTrip.load()) ?? NO_TRIP;
  const selectMatches = createMatchSelector();
  let hasCountedBoarding = storedTrip.trip?.position.ride != null;

  const store = createStore<TripState>((_set, get) => ({
    ...storedTrip,
    matchesByReportId: getMatches(storedTrip.trip),
    startTrip(route, source) {
      if (get().trip !== null) {
        track({ name: 'tripEnded', reason: 'replaced' });
      }
      track({ name: 'tripStarted', source, exit: route.leg.isExitChosen ? 'chosen' : 'open' });
      hasCountedBoarding = false;
      tripPreferences.getState().addRecentTrip(route);
      saveTrip({ trip: markCurrentReportsAsListed(createTrip(route, getNow())), summary: null });
    },
    endTrip: () => runWithActiveTrip((trip) => finishTrip(trip, 'manual')),
    dismissSummary: () => saveTrip({ trip: get().trip, summary: null }),
    boardVehicle: () => updateTrip(boardVehicle),
    confirmStop: (stopIndex) => updateTrip((trip, now) => confirmStop(trip, stopIndex, now)),
    applyFix: (fix) => runWithActiveTrip((trip) => handleFix(trip, fix)),
    changeExit: (exitIndex) =>
      updateTrip((trip) => markCurrentReportsAsListed(changeExit(trip, exitIndex))),
    changeLine: (leg) =>
      runWithActiveTrip((trip) => {
        const route = getRouteAfterChange(trip, leg, timetable.getState().index);
        continueOnRoute(trip, route, 'unplanned');
      }),
    takePlannedChange: () =>
      runWithActiveTrip((trip) => {
        if (trip.nextLeg !== null) {
          const route = { leg: trip.nextLeg, nextLeg: null };
          continueOnRoute(confirmStop(trip, trip.leg.exitIndex, getNow()), route, 'planned');
        }
      }),
    switchToReplacementBus: (stopIndex) =>
      runWithActiveTrip((trip) => {
        track({ name: 'lineChanged', kind: 'replacementBus' });
        commitTrip(switchToReplacementBus(trip, stopIndex, getNow()));
      }),
    dismissQuestion: (reportId) =>
      updateTrip((trip) => ({
        ...trip,
        dismissedReportIds: [...trip.dismissedReportIds, reportId],
      })),
    countAlertedReports: (reportCount) =>
      updateTrip((trip) => ({
        ...trip,
        alertedReportCount: trip.alertedReportCount + reportCount,
      })),
  }));

  function getMatches(trip: Trip | null): TripMatches {
    return selectMatches(trip, reports.getState().reports, timetable.getState().index);
  }

  function markCurrentReportsAsListed(trip: Trip): Trip {
    return markReportsAsListed(trip, reports.getState().reports);
  }

  function saveTrip(value: StoredTrip): void {
    persistedTrip.saveInBackground(value);
    store.setState({ ...value, matchesByReportId: getMatches(value.trip) });
  }

  function finishTrip(trip: Trip, reason: TripSummary['reason']): void {
    track({ name: 'tripEnded', reason });
    saveTrip({ trip: null, summary: summarizeTrip(trip, reason, getNow()) });
  }

  /** Checks the timeout on every use, because no timer may have run since it passed. */
  function runWithActiveTrip(handleTrip: (trip: Trip) => void): void {
    const { trip } = store.getState();
    if (trip !== null && hasTimedOut(trip, getNow())) {
      finishTrip(trip, 'timeout');
    } else if (trip !== null) {
      handleTrip(trip);
    }
  }

  function commitTrip(trip: Trip): void {
    if (trip.position.ride !== null && !hasCountedBoarding) {
      hasCountedBoarding = true;
      track({ name: 'tripBoarded', source: trip.position.ride.boardedBy });
    }
    if (hasArrived(trip)) {
      finishTrip(trip, 'arrived');
    } else {
      saveTrip({ trip, summary: null });
    }
  }

  function updateTrip(transformTrip: (trip: Trip, now: number) => Trip): void {
    runWithActiveTrip((trip) => commitTrip(transformTrip(trip, getNow())));
  }

  function continueOnRoute(trip: Trip, route: TripRoute, kind: 'planned' | 'unplanned'): void {
    track({ name: 'lineChanged', kind });
    commitTrip(markCurrentReportsAsListed(changeRoute(trip, route, getNow())));
  }

  function handleFix(trip: Trip, fix: LocationFix): void {
    const ageMs = context.deviceClock.getNow() - fix.timestamp;
    const movedTrip = applyFix(trip, { ...fix, ageMs }, timetable.getState().index, getNow());
    const { deviation, stopIndex, ride } = movedTrip.position;
    if (
      stopIndex !== trip.position.stopIndex ||
      deviation !== trip.position.deviation ||
      ride?.boardedBy !== trip.position.ride?.boardedBy
    ) {
      commitTrip(movedTrip);
    } else if (movedTrip !== trip) {
      // Progress between two stops stays in memory, which avoids a storage write for every fix.
      store.setState({ trip: movedTrip });
    }
  }

  function refreshMatches(): void {
    runWithActiveTrip((trip) => {
      const matchesByReportId = getMatches(trip);
      if (matchesByReportId !== store.getState().matchesByReportId) {
        store.setState({ matchesByReportId });
      }
    });
  }

  [clock, reports, timetable].forEach((source) =>
    context.addCleanup(source.subscribe(refreshMatches)),
  );
  context.addDataEraser(() => saveTrip(NO_TRIP));
  refreshMatches();
  return store;
}
