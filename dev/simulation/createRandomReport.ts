import { RIDER_EMOJIS, type ReportType } from '@gleisfunk/domain';
import type { Mode } from '@gleisfunk/timetable';

import type { ReportSeed } from '../seed/reports';
import { timetableIndex } from '../seed/timetable';
import { pickRandomElement } from './random';

const CENTER_RADIUS_METERS = 4_500;
const RAIL_MODES: readonly Mode[] = ['subway', 'suburban'];

/** A repeated value is drawn more often. */
const TYPES: ReportType[] = ['delay', 'delay', 'crowding', 'crowding', 'inspection', 'disruption'];
const DELAYS_MINUTES = [3, 5, 5, 8, 10, 15];
const COMMENTS: Record<ReportType, (string | null)[]> = {
  disruption: [
    'Signalstörung, alle müssen aussteigen.',
    'Police at the platform, trains pass through.',
  ],
  delay: [null, null, 'Standing in the tunnel, driver says a door is stuck.', 'Zug fällt aus.'],
  crowding: [null, null, 'Hinten ist noch Platz.', 'Platform is packed.'],
  inspection: [null, null, null],
};

/** Interchanges occur once per line and direction, so they get more reports. */
const boardingOptions = timetableIndex
  .findNearbyStations(timetableIndex.timetable.metadata.center, CENTER_RADIUS_METERS)
  .flatMap(({ station }) => timetableIndex.getBoardingOptions(station.id))
  .filter(({ line }) => RAIL_MODES.includes(line.mode));

/** Returns a report at a central rail station, for a line and direction that stop there. */
export function createRandomReport(): ReportSeed {
  const { line, sequence, platform } = pickRandomElement(boardingOptions);
  const type = pickRandomElement(TYPES);
  return {
    type,
    authorEmoji: pickRandomElement(RIDER_EMOJIS),
    stationId: platform.stationId,
    lineId: line.id,
    direction: sequence.direction,
    delayMin: type === 'delay' ? pickRandomElement(DELAYS_MINUTES) : null,
    comment: pickRandomElement(COMMENTS[type]),
  };
}
