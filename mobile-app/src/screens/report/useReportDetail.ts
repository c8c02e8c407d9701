import { isReportActive, type LocatedReport } from '@gleisfunk/domain';
import { useEffect, useState } from 'react';

import { logError } from '../../services/logError';
import { useAppStore, useNow, useStores } from '../../store/hooks';

export type EndReason = 'expired' | 'resolved' | 'removed' | 'flagged' | 'withdrawn';

export type ReportDetail =
  | { status: 'active'; report: LocatedReport }
  | { status: 'ended'; reason: EndReason }
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void };

type Lookup = 'pending' | 'failed' | { report: LocatedReport | null };

/** Follows a report while it is listed, and asks the server why once it no longer is. */
export function useReportDetail(reportId: string): ReportDetail {
  const { reports } = useStores();
  const now = useNow();
  const action = useAppStore('activity', (state) => state.getAction(reportId));
  const feedStatus = useAppStore('feed', (state) => state.status);
  const listedReport = useAppStore('reports', (state) =>
    state.reports.find((report) => report.id === reportId),
  );
  const [lookup, setLookup] = useState<Lookup>('pending');
  const [lastListedReport, setLastListedReport] = useState(listedReport);
  if (listedReport !== undefined && listedReport !== lastListedReport) {
    setLastListedReport(listedReport);
    setLookup('pending');
  }

  const [lookupFeedStatus, setLookupFeedStatus] = useState(feedStatus);
  // A lookup that failed offline is repeated when the connection returns.
  if (feedStatus !== lookupFeedStatus) {
    setLookupFeedStatus(feedStatus);
    setLookup(lookup === 'failed' ? 'pending' : lookup);
  }

  const hasExpired = lastListedReport !== undefined && !isReportActive(lastListedReport, now);
  const isEndKnown = action === 'flag' || action === 'withdraw' || hasExpired;
  const needsLookup =
    listedReport === undefined &&
    !isEndKnown &&
    lookup === 'pending' &&
    feedStatus !== 'connecting';

  useEffect(() => {
    if (needsLookup) {
      reports
        .getState()
        .fetchUnlistedReport(reportId)
        .then(
          (report) => setLookup({ report }),
          (error: unknown) => {
            logError('Looking up an unlisted report', error);
            setLookup('failed');
          },
        );
    }
  }, [needsLookup, reportId, reports]);

  if (listedReport !== undefined) {
    return { status: 'active', report: listedReport };
  }
  if (action === 'flag' || action === 'withdraw') {
    return { status: 'ended', reason: action === 'flag' ? 'flagged' : 'withdrawn' };
  }
  if (typeof lookup === 'object') {
    return getUnlistedReportDetail(lookup.report, now);
  }
  if (hasExpired) {
    return { status: 'ended', reason: 'expired' };
  }
  return lookup === 'pending'
    ? { status: 'loading' }
    : { status: 'failed', retry: () => setLookup('pending') };
}

function getUnlistedReportDetail(report: LocatedReport | null, now: number): ReportDetail {
  // Only a moderator can read a hidden report.
  if (report === null || report.state === 'hidden') {
    return { status: 'ended', reason: 'removed' };
  }
  if (isReportActive(report, now)) {
    return { status: 'active', report };
  }
  return { status: 'ended', reason: report.state === 'resolved' ? 'resolved' : 'expired' };
}
