import type { TripLeg } from '@gleisfunk/domain';
import type { DirectionLabel, Line, TimetableIndex } from '@gleisfunk/timetable';

import type { Translate } from './translator';

/** Returns the standalone form: "Hermannstr.", "Spandau via Zoo" or "Ring, clockwise". */
export function formatDirectionName(label: DirectionLabel, t: Translate): string {
  if (label.kind === 'loop') {
    return t(`transit.loop.${label.rotation}`);
  }
  const { terminusName, viaName, originName } = label;
  const name = viaName === null ? terminusName : t('transit.via', { terminusName, viaName });
  return originName === undefined ? name : t('transit.from', { name, originName });
}

/** Returns the form that follows a line badge: "toward Hermannstr." or "Ring, clockwise". */
export function formatDirection(label: DirectionLabel, t: Translate): string {
  const name = formatDirectionName(label, t);
  return label.kind === 'loop' ? name : t('transit.toward', { name });
}

/** Includes the mode, so a replacement bus named "U2" reads "Bus U2". */
export function formatLineName(line: Pick<Line, 'mode' | 'shortName'>, t: Translate): string {
  return `${t(`transit.modes.${line.mode}`)} ${line.shortName}`;
}

/** "U8", but "Bus M29": a replacement bus can have the name of a rail line. */
export function formatShortLineName(line: Pick<Line, 'mode' | 'shortName'>, t: Translate): string {
  return line.mode === 'bus' ? formatLineName(line, t) : line.shortName;
}

/** "U8 toward Hermannstr.". */
export function formatLegName({ line, directionLabel }: TripLeg, t: Translate): string {
  return `${line.shortName} ${formatDirection(directionLabel, t)}`;
}

/** Returns the options of a `ChoiceGroup`, without the `directions` that `lineId` does not have. */
export function formatDirectionOptions(
  lineId: string,
  directions: readonly string[],
  index: TimetableIndex,
  t: Translate,
  stationId?: string | null,
): { value: string; label: string }[] {
  return directions.flatMap((value) => {
    const label = index.getDirectionLabel(lineId, value, stationId);
    return label === undefined ? [] : { value, label: formatDirectionName(label, t) };
  });
}
