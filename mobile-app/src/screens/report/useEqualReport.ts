import { findEqualReport, resolveStationId, type LocatedReport } from '@gleisfunk/domain';

import { useAppStore, useStores, useTimetable } from '../../store/hooks';
import { isEntryOverdue } from '../../store/outbox/outboxEntry';
import type { ReportForm } from './useReportForm';

interface EqualReport {
  activeReport: LocatedReport | undefined;
  /** False for a report that the rider has written or rated. */
  canConfirm: boolean;
  /** Whether the rider's own equal report is still going to be sent. */
  isQueued: boolean;
}

/** Finds a report that the form would duplicate. Finds none while `form` is `null`. */
export function useEqualReport(form: ReportForm | null): EqualReport {
  const index = useTimetable();
  const { readClocks } = useStores().clock.getState();
  const draft =
    form?.values.type && form.location
      ? { ...form.values, type: form.values.type, ...form.location }
      : undefined;
  const activeReport = useAppStore(
    'reports',
    ({ reports }) => draft && findEqualReport(draft, reports, index),
  );
  const canConfirm = useAppStore(
    'activity',
    ({ getAction }) => activeReport !== undefined && getAction(activeReport.id) === null,
  );
  const queuedReports = useAppStore('outbox', (state) => state.entries)
    .filter((entry) => entry.kind === 'report')
    .filter((entry) => !isEntryOverdue(entry, readClocks()))
    .map(({ content }) => ({ ...content, resolvedStationId: resolveStationId(content, index) }));
  const isQueued =
    draft !== undefined && findEqualReport(draft, queuedReports, index) !== undefined;
  return { activeReport, canConfirm, isQueued };
}
