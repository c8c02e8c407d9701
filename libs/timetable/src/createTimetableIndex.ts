import { getElement, getMapValue, groupByKey, indexById } from './collections';
import { createDirectionLabel, createDirectionLabelAtStation } from './directionLabel';
import { memoizeValue } from './memoizeValue';
import type { BoardingOption, Line, StopSequence, Timetable, TimetableIndex } from './model';
import { createSpatialIndex } from './spatialIndex';

/** The platform and spatial indexes are built on first use, which keeps app start short. */
export function createTimetableIndex(timetable: Timetable): TimetableIndex {
  const stationsById = indexById(timetable.stations);
  const linesById = indexById(timetable.lines);
  const sequencesByLineId = groupByKey(timetable.stopSequences, ({ lineId }) => lineId);
  const getPlatformsById = memoizeValue(() => indexById(timetable.platforms));
  const getSpatialIndex = memoizeValue(() => createSpatialIndex(timetable.stations));

  function getStationLines(stationId: string): Line[] {
    const lineIds = stationsById.get(stationId)?.lineIds ?? [];
    return lineIds.map((lineId) => getMapValue(linesById, lineId));
  }

  function getStopSequences(lineId: string): StopSequence[] {
    return sequencesByLineId.get(lineId) ?? [];
  }

  function getStopSequence(lineId: string, direction: string): StopSequence | undefined {
    return getStopSequences(lineId).find((sequence) => sequence.direction === direction);
  }

  function getSameRideSequences(sequence: StopSequence, stopIndex: number): StopSequence[] {
    if (sequence.isLoop) {
      return [sequence];
    }
    const rideIds = sequence.stationIds.slice(stopIndex);
    return getStopSequences(sequence.lineId).filter(({ stationIds, isLoop }) => {
      const offset = stationIds.length - rideIds.length;
      return !isLoop && rideIds.every((id, index) => id === stationIds[offset + index]);
    });
  }

  function getLineBoardingOptions(line: Line, stationId: string): BoardingOption[] {
    return getStopSequences(line.id).flatMap((sequence) => {
      const { stationIds, platformIds, isLoop } = sequence;
      const boardingStationIds = isLoop ? stationIds : stationIds.slice(0, -1);
      return boardingStationIds.flatMap((id, stopIndex) => {
        if (id !== stationId) {
          return [];
        }
        const platform = getMapValue(getPlatformsById(), getElement(platformIds, stopIndex));
        return [{ line, sequence, stopIndex, platform }];
      });
    });
  }

  function getBoardingOptions(stationId: string): BoardingOption[] {
    return getStationLines(stationId).flatMap((line) => getLineBoardingOptions(line, stationId));
  }

  return {
    timetable,
    getStation: (stationId) => stationsById.get(stationId),
    getPlatform: (platformId) => getPlatformsById().get(platformId),
    getLine: (lineId) => linesById.get(lineId),
    getStationLines,
    getStopSequences,
    getStopSequence,
    getDirectionLabel(lineId, direction, stationId = null) {
      const sequence = getStopSequence(lineId, direction);
      if (sequence === undefined) {
        return undefined;
      }
      const getStation = (id: string) => getMapValue(stationsById, id);
      return stationId === null
        ? createDirectionLabel(sequence, getStopSequences(lineId), getStation)
        : createDirectionLabelAtStation(sequence, getStopSequences(lineId), stationId, getStation);
    },
    getSameRideSequences,
    getBoardingOptions,
    getDistinctBoardingOptions: (stationId) =>
      getBoardingOptions(stationId).filter(
        ({ sequence, stopIndex }) => getSameRideSequences(sequence, stopIndex)[0] === sequence,
      ),
    findNearbyStations: (point, maxDistanceMeters) =>
      getSpatialIndex()
        .findNearby(point, maxDistanceMeters)
        .map(({ item, distanceMeters }) => ({ station: item, distanceMeters })),
  };
}
