import {
  getMapValue,
  indexById,
  type Line,
  type Mode,
  type Station,
  type Timetable,
  type TimetableMetadata,
} from '@gleisfunk/timetable';

import { formatCount } from '../formatSummary';

const MAX_LISTED_NAME_COUNT = 10;
const MAX_REMOVED_STATION_SHARE = 0.05;
const MAX_LOST_LINE_STOP_SHARE = 0.5;

const RAIL_MODES: Mode[] = ['subway', 'suburban', 'tram', 'regional'];

interface LineChange {
  line: Line;
  stopCount: number;
  lostStopCount: number;
  addedStopCount: number;
}

export interface Comparison {
  /** One sentence per kind of change. */
  differences: string[];
  /** Changes that suggest a broken or wrong feed. */
  violations: string[];
}

function formatNames(names: string[]): string {
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ['...'] : [];
  const list = [...names.slice(0, MAX_LISTED_NAME_COUNT), ...ellipsis].join('; ');
  return names.length === 0 ? '0' : `${formatCount(names.length)} (${list})`;
}

function subtractById<Item extends { id: string }>(items: Item[], otherItems: Item[]): Item[] {
  const otherItemsById = indexById(otherItems);
  return items.filter(({ id }) => !otherItemsById.has(id));
}

function getLineStations({ stations }: Timetable, lineId: string): Station[] {
  return stations.filter(({ lineIds }) => lineIds.includes(lineId));
}

function getModeStations({ stations, lines }: Timetable, mode: Mode): Station[] {
  const linesById = indexById(lines);
  return stations.filter(({ lineIds }) =>
    lineIds.some((id) => getMapValue(linesById, id).mode === mode),
  );
}

function findRailLineChanges(current: Timetable, next: Timetable): LineChange[] {
  return current.lines
    .filter(({ mode }) => RAIL_MODES.includes(mode))
    .map((line) => {
      const currentStations = getLineStations(current, line.id);
      const nextStations = getLineStations(next, line.id);
      return {
        line,
        stopCount: currentStations.length,
        lostStopCount: subtractById(currentStations, nextStations).length,
        addedStopCount: subtractById(nextStations, currentStations).length,
      };
    })
    .filter(({ lostStopCount, addedStopCount }) => lostStopCount + addedStopCount > 0);
}

function findRenamedStations(current: Timetable, next: Timetable): string[] {
  const nextStationsById = indexById(next.stations);
  return current.stations.flatMap(({ id, name }) => {
    const nextName = nextStationsById.get(id)?.name ?? name;
    return nextName === name ? [] : [`${name} to ${nextName}`];
  });
}

/** Catches an import without its city config, which keeps the station ids. */
function findMetadataViolations(current: TimetableMetadata, next: TimetableMetadata): string[] {
  const violations = (['cityName', 'timeZone'] as const)
    .filter((field) => next[field] !== current[field])
    .map((field) => `${field} changes from "${current[field]}" to "${next[field]}"`);
  if (current.attribution.license !== null && next.attribution.license === null) {
    violations.push('the attribution loses its license');
  }
  if (next.dataDate < current.dataDate) {
    violations.push(`the data date ${next.dataDate} is before ${current.dataDate}`);
  }
  return violations;
}

export function compareTimetables(current: Timetable, next: Timetable): Comparison {
  const formatStations = (stations: Station[]) => formatNames(stations.map(({ name }) => name));
  const formatLines = (lines: Line[]) => formatNames(lines.map(({ id }) => id));
  const removedStations = subtractById(current.stations, next.stations);
  const lineChanges = findRailLineChanges(current, next);

  const differences = [
    `data date: ${current.metadata.dataDate} to ${next.metadata.dataDate}`,
    `added stations: ${formatStations(subtractById(next.stations, current.stations))}`,
    `removed stations: ${formatStations(removedStations)}`,
    `renamed stations: ${formatNames(findRenamedStations(current, next))}`,
    `added lines: ${formatLines(subtractById(next.lines, current.lines))}`,
    `removed lines: ${formatLines(subtractById(current.lines, next.lines))}`,
    `rail lines with other stops: ${formatNames(
      lineChanges.map(
        (change) => `${change.line.id} +${change.addedStopCount} -${change.lostStopCount}`,
      ),
    )}`,
  ];

  const violations = findMetadataViolations(current.metadata, next.metadata);
  if (removedStations.length > current.stations.length * MAX_REMOVED_STATION_SHARE) {
    violations.push(`${removedStations.length} of ${current.stations.length} stations vanish`);
  }
  for (const mode of RAIL_MODES) {
    const lostStations = subtractById(getModeStations(current, mode), getModeStations(next, mode));
    if (lostStations.length > 0) {
      violations.push(`${mode} stops vanish: ${formatStations(lostStations)}`);
    }
  }
  const lineLosses = lineChanges
    .filter(({ stopCount, lostStopCount }) => lostStopCount > stopCount * MAX_LOST_LINE_STOP_SHARE)
    .map(
      ({ line, stopCount, lostStopCount }) => `${line.id} loses ${lostStopCount} of ${stopCount}`,
    );
  if (lineLosses.length > 0) {
    violations.push(`rail lines that lose most of their stops: ${formatNames(lineLosses)}`);
  }
  return { differences, violations };
}
