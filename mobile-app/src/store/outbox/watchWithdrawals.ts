import { MINUTE_MS, getRefusalReason } from '@gleisfunk/domain';

import { createRetryTimer } from '../../services/createRetryTimer';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import { requestReportWithdrawal } from '../../services/firebase/riderActivity';
import type { ActivityStore } from '../core/createActivityStore';
import type { FeedStore } from '../core/createFeedStore';
import type { ToastStore } from '../core/createToastStore';
import type { StoreContext } from '../StoreContext';

const DELAY_MESSAGE_KEY = 'report.pending.withdrawDelayed';

interface WithdrawalSources {
  activity: ActivityStore;
  feed: FeedStore;
  toasts: ToastStore;
}

/**
 * Withdraws each report that the live feed lists although the rider has withdrawn it. An attempt to
 * send a queued report can have lost its acknowledgment, or can arrive after the withdrawal.
 */
export function watchWithdrawals(
  context: StoreContext,
  { activity, feed, toasts }: WithdrawalSources,
): void {
  const retryTimer = createRetryTimer(withdrawListedReports, MINUTE_MS);
  /** The reports whose request is running or has been answered. */
  const requestedIds = new Set<string>();
  let hasShownDelay = false;
  let isDisposed = false;

  function getListedWithdrawnIds(): string[] {
    const { getAction } = activity.getState();
    const listedIds = feed.getState().serverReports.map(({ id }) => id);
    return listedIds.filter((id) => getAction(id) === 'withdraw');
  }

  function showDelayMessage(): void {
    if (!hasShownDelay && getListedWithdrawnIds().length > 0) {
      hasShownDelay = true;
      toasts
        .getState()
        .showToast({ messageKey: DELAY_MESSAGE_KEY, tone: 'error', isPersistent: true });
    }
  }

  function dismissDelayMessage(): void {
    hasShownDelay = false;
    const toast = toasts
      .getState()
      .toasts.find(({ messageKey }) => messageKey === DELAY_MESSAGE_KEY);
    if (toast !== undefined) {
      toasts.getState().dismissToast(toast.id);
    }
  }

  async function withdrawReport(reportId: string): Promise<void> {
    requestedIds.add(reportId);
    try {
      await requestReportWithdrawal(context.firebase.functions, reportId);
    } catch (error) {
      if (!isDisposed && getRefusalReason(error) !== 'reportEnded') {
        logUnlessConnectionError('Withdrawing a published report', error);
        requestedIds.delete(reportId);
        retryTimer.schedule();
        showDelayMessage();
      }
    }
  }

  function withdrawListedReports(): void {
    if (feed.getState().status !== 'live') {
      return;
    }
    const reportIds = getListedWithdrawnIds();
    if (reportIds.length === 0) {
      retryTimer.reset();
      dismissDelayMessage();
    }
    reportIds.filter((id) => !requestedIds.has(id)).forEach((id) => void withdrawReport(id));
  }

  context.addCleanup(feed.subscribe(withdrawListedReports));
  context.addCleanup(activity.subscribe(withdrawListedReports));
  context.addCleanup(() => {
    isDisposed = true;
    retryTimer.reset();
  });
}
