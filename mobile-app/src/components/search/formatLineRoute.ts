import type { Line, TimetableIndex } from '@gleisfunk/timetable';

import { formatDirectionName } from '../../i18n/formatTransit';
import type { Translate } from '../../i18n/translator';

/** Returns the ends of the line's first direction ("Wittenau – Hermannstr."), or its rotation. */
export function formatLineRoute(line: Line, index: TimetableIndex, t: Translate): string {
  const [sequence] = index.getStopSequences(line.id);
  const label = sequence && index.getDirectionLabel(line.id, sequence.direction);
  if (!label) {
    return line.shortName;
  }
  const originName = index.getStation(sequence.stationIds[0] ?? '')?.name;
  return label.kind === 'loop'
    ? formatDirectionName(label, t)
    : `${originName} – ${label.terminusName}`;
}
