import { hasPosition, type SourceStop } from '../builder/sourceNetwork';
import type { FeedReader } from './feedReader';
import type { Trip } from './readTrips';
import type { Row } from './Row';
import { NO_TIME, StopTimeTable } from './StopTimeTable';

const NOT_AVAILABLE_TYPE = 1;
const MAX_BOARDING_TYPE = 3;

function isOnlyPassed(row: Row): boolean {
  return (
    row.getEnumValue('pickup_type', MAX_BOARDING_TYPE) === NOT_AVAILABLE_TYPE &&
    row.getEnumValue('drop_off_type', MAX_BOARDING_TYPE) === NOT_AVAILABLE_TYPE
  );
}

function isOnDemandArea(row: Row): boolean {
  return (
    row.getOptionalText('stop_id') === '' &&
    (row.getOptionalText('location_id') !== '' || row.getOptionalText('location_group_id') !== '')
  );
}

/** Sets `lastRowIndex` of each trip. The `stopIndex` of a row refers to `stops`. */
export async function readStopTimes(
  reader: FeedReader,
  tripsById: Map<string, Trip>,
  stops: SourceStop[],
): Promise<StopTimeTable> {
  const table = new StopTimeTable();
  const stopIndexesById = new Map(stops.map(({ id }, index) => [id, index]));
  const hasPositionByIndex = stops.map(hasPosition);
  let previous: { tripId: string; trip: Trip } | undefined;

  await reader.readRows('stop_times.txt', ['trip_id', 'stop_id', 'stop_sequence'], (row) => {
    // The rows of a trip are usually adjacent, and comparing an id is faster than hashing it.
    const tripId = row.getOptionalText('trip_id');
    if (previous?.tripId !== tripId) {
      previous = { tripId, trip: row.getReference('trip_id', tripsById, 'trips.txt') };
    }
    const { trip } = previous;
    if (isOnDemandArea(row)) {
      reader.countOmission('stop times of on-demand areas');
      return;
    }
    const arrivalSeconds = row.getOptionalTime('arrival_time');
    const departureSeconds = row.getOptionalTime('departure_time');
    const stopTime = {
      stopIndex: row.getReference('stop_id', stopIndexesById, 'stops.txt'),
      stopSequence: row.getInteger('stop_sequence'),
      arrivalSeconds: arrivalSeconds ?? departureSeconds ?? NO_TIME,
      departureSeconds: departureSeconds ?? arrivalSeconds ?? NO_TIME,
      lineNumber: row.lineNumber,
    };
    if (isOnlyPassed(row)) {
      reader.countOmission('stop times without pickup and drop-off');
    } else if (!hasPositionByIndex[stopTime.stopIndex]) {
      reader.countOmission('stop times at stops with the position 0, 0');
    } else {
      trip.lastRowIndex = table.addRow(stopTime, trip.lastRowIndex);
    }
  });
  return table;
}
