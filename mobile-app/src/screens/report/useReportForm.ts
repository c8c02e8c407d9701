import {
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
  isDelayValid: boolean;
  isCommentValid: boolean;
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
  const index = useTimetable();
  const [input, setInput] = useState<ReportFormValues>({
    type: params.type ?? null,
    lineId: params.lineId ?? null,
    direction: params.direction ?? null,
    delayText: '',
    commentText: '',
  });

  const locationFields = params.location === undefined ? null : toLocationFields(params.location);
  const resolvedStationId = locationFields && resolveStationId(locationFields, index);
  const lineOptions =
    locationFields === null
      ? index.timetable.lines.filter((line) => line.id === params.lineId)
      : getReportableLines(locationFields, index);
  const lineId = lineOptions.find((line) => line.id === input.lineId)?.id ?? null;
  const directionOptions =
    lineId === null ? [] : getReportableDirections(lineId, resolvedStationId, index);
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
    isDelayValid: delay.isValid,
    isCommentValid: comment.isValid,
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
