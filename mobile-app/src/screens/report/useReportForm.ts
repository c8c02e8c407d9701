import {
  MAX_COMMENT_LENGTH,
  MAX_DELAY_MINUTES,
  MIN_DELAY_MINUTES,
  getReportableDirections,
  getReportableLines,
  parseComment,
  parseDelayMinutes,
  resolveStationId,
  type ReportContent,
  type ReportLocationFields,
  type ReportType,
} from '@gleisfunk/domain';
import type { Line } from '@gleisfunk/timetable';
import { useState } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import type { ReportLocation, ReportParamList } from '../../navigation/routes/reportRoutes';
import { useTimetable } from '../../store/hooks';

interface ReportFormValues {
  type: ReportType | null;
  lineId: string | null;
  direction: string | null;
  delayText: string;
  commentText: string;
}

export interface ReportForm {
  /** `lineId` and `direction` are `null` unless they are among the options. */
  values: ReportFormValues;
  setValues(changes: Partial<ReportFormValues>): void;
  location: (ReportLocationFields & { resolvedStationId: string | null }) | null;
  lineOptions: Line[];
  directionOptions: string[];
  /** The translated message of each invalid field, in the order of the form. */
  errors: Record<'type' | 'location' | 'delay' | 'comment', string | null>;
  /** `null` until every field is valid. */
  content: ReportContent | null;
}

function toLocationFields(location: ReportLocation): ReportLocationFields {
  return 'stationId' in location
    ? { stationId: location.stationId, pointLat: null, pointLon: null }
    : { stationId: null, pointLat: location.point.lat, pointLon: location.point.lon };
}

/** The location stays in the route parameters, where the location picker returns it. */
export function useReportForm(params: ReportParamList['NewReport']): ReportForm {
  const { t } = useTranslation();
  const index = useTimetable();
  const [input, setInput] = useState<ReportFormValues>({
    type: params.type ?? null,
    lineId: params.lineId ?? null,
    direction: params.direction ?? null,
    delayText: '',
    commentText: '',
  });

  const locationFields = params.location === undefined ? null : toLocationFields(params.location);
  const lineOptions =
    locationFields === null
      ? index.timetable.lines.filter((line) => line.id === params.lineId)
      : getReportableLines(locationFields, index);
  const lineId = lineOptions.find((line) => line.id === input.lineId)?.id ?? null;
  const resolvedStationId =
    locationFields && resolveStationId({ ...locationFields, lineId }, index);
  const directionOptions =
    lineId === null
      ? []
      : getReportableDirections(lineId, resolvedStationId, index, params.direction);
  const direction = directionOptions.find((option) => option === input.direction) ?? null;

  const { type } = input;
  const delay = parseDelayMinutes(type === 'delay' ? input.delayText : '');
  const comment = parseComment(input.commentText);
  const isComplete = type !== null && locationFields !== null && delay.isValid && comment.isValid;

  return {
    values: { ...input, lineId, direction },
    setValues: (changes) => setInput((previous) => ({ ...previous, ...changes })),
    location: locationFields && { ...locationFields, resolvedStationId },
    lineOptions,
    directionOptions,
    errors: {
      type: type === null ? t('report.form.typeMissing') : null,
      location: locationFields === null ? t('report.form.locationMissing') : null,
      delay: delay.isValid
        ? null
        : t('report.form.delayInvalid', { min: MIN_DELAY_MINUTES, max: MAX_DELAY_MINUTES }),
      comment: comment.isValid
        ? null
        : t('report.form.commentTooLong', { max: MAX_COMMENT_LENGTH }),
    },
    content: isComplete
      ? {
          type,
          ...locationFields,
          lineId,
          direction,
          delayMin: delay.value,
          comment: comment.value,
        }
      : null,
  };
}
