import {
  getElement,
  groupByKey,
  type Line,
  type Platform,
  type StopSequence,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import type { Report } from '../report';

export interface PlatformService {
  line: Line;
  direction: string;
  /** `direction` and the branches that have merged with it, in the line's order. */
  sameRideDirections: string[];
  /** `null` where the line ends. Tells apart the visits of a line that stops twice. */
  nextStationId: string | null;
}

export interface ServedPlatform {
  platform: Platform;
  services: PlatformService[];
}

/** Returns the indexes at which `sequence` stops at `stationId`. */
function findStopIndexes({ stationIds }: StopSequence, stationId: string): number[] {
  const stopIndexes: number[] = [];
  for (let i = stationIds.indexOf(stationId); i >= 0; i = stationIds.indexOf(stationId, i + 1)) {
    stopIndexes.push(i);
  }
  return stopIndexes;
}

/** Returns `null` at the last stop of a sequence that is not a loop. */
export function getNextStationId(
  { stationIds, isLoop }: StopSequence,
  stopIndex: number,
): string | null {
  return stationIds[isLoop ? (stopIndex + 1) % stationIds.length : stopIndex + 1] ?? null;
}

export function getSameRideDirections(
  sequence: StopSequence,
  stopIndex: number,
  index: TimetableIndex,
): string[] {
  return index.getSameRideSequences(sequence, stopIndex).map(({ direction }) => direction);
}

/** Returns the platforms of a station in the display order of their lines. */
export function getServedPlatforms(stationId: string, index: TimetableIndex): ServedPlatform[] {
  const stops = index.getStationLines(stationId).flatMap((line) =>
    index.getStopSequences(line.id).flatMap((sequence) =>
      findStopIndexes(sequence, stationId).map((stopIndex) => ({
        platformId: getElement(sequence.platformIds, stopIndex),
        line,
        direction: sequence.direction,
        sameRideDirections: getSameRideDirections(sequence, stopIndex, index),
        nextStationId: getNextStationId(sequence, stopIndex),
      })),
    ),
  );
  return [...groupByKey(stops, (stop) => stop.platformId)].flatMap(([platformId, services]) => {
    const platform = index.getPlatform(platformId);
    return platform ? [{ platform, services }] : [];
  });
}

/** Returns whether `platforms` hold another visit of the line and direction of `service`. */
export function isRepeatedService(
  service: PlatformService,
  platforms: readonly ServedPlatform[],
): boolean {
  return platforms
    .flatMap(({ services }) => services)
    .some(
      (other) =>
        other !== service && other.line === service.line && other.direction === service.direction,
    );
}

export function isReportOnService(
  { lineId, direction }: Pick<Report, 'lineId' | 'direction'>,
  service: Pick<PlatformService, 'line' | 'sameRideDirections'>,
): boolean {
  return (
    lineId === service.line.id &&
    (direction === null || service.sameRideDirections.includes(direction))
  );
}

/**
 * Returns the `stationReports` that count for `platforms`: those on one of their services, and
 * those on none of the services of `stationPlatforms`, such as a report without a line.
 */
export function selectPlatformReports<T extends Report>(
  stationReports: readonly T[],
  platforms: readonly ServedPlatform[],
  stationPlatforms: readonly ServedPlatform[],
): T[] {
  const isServedBy = (report: T, candidates: readonly ServedPlatform[]): boolean =>
    candidates.some(({ services }) =>
      services.some((service) => isReportOnService(report, service)),
    );
  return stationReports.filter(
    (report) => isServedBy(report, platforms) || !isServedBy(report, stationPlatforms),
  );
}

/** Like `getServedPlatforms`, without the services that end at the station or repeat a ride. */
export function getBoardingPlatforms(stationId: string, index: TimetableIndex): ServedPlatform[] {
  return getServedPlatforms(stationId, index)
    .map(({ platform, services }) => ({
      platform,
      services: services.filter(
        ({ direction, nextStationId, sameRideDirections }) =>
          nextStationId !== null && direction === sameRideDirections[0],
      ),
    }))
    .filter(({ services }) => services.length > 0);
}
