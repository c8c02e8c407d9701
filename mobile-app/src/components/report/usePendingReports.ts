import { resolveStationId } from '@gleisfunk/domain';

import { useAppStore, useTimetable } from '../../store/hooks';
import type { ReportEntry } from '../../store/outbox/outboxEntry';

export interface PendingReportFilter {
  stationId?: string;
  lineId?: string;
}

/** Returns the rider's reports that are still in the outbox and match the given filter fields. */
export function usePendingReports({ stationId, lineId }: PendingReportFilter = {}): ReportEntry[] {
  const index = useTimetable();
  const entries = useAppStore('outbox', (state) => state.entries);
  return entries
    .filter((entry) => entry.kind === 'report')
    .filter(({ content }) => lineId === undefined || content.lineId === lineId)
    .filter(
      ({ content }) => stationId === undefined || resolveStationId(content, index) === stationId,
    );
}
