import { SECOND_MS, type ReportType } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification, NotificationTarget } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import { runInBackground } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { AlertSource, ReportAlert } from './alert';
import {
  EMPTY_HISTORY,
  addAlerts,
  alertHistorySchema,
  filterHistory,
  migrateHistoryFromVersion1,
  removeOldEntries,
  type AlertHistory,
} from './alertHistory';
import { createAlertNotification } from './createAlertNotification';

/** Alerts within this time after the first of a burst update its notification without a sound. */
const BURST_WINDOW_MS = 10 * SECOND_MS;

export interface AlertBanner extends LocalNotification {
  /** `null` for a reminder. */
  report: { source: AlertSource; type: ReportType } | null;
}

interface AlertsState extends AlertHistory {
  /** Set only in the foreground. */
  banner: AlertBanner | null;
  /** The screen that a tap has requested. It waits here until the navigator is ready. */
  pendingTarget: NotificationTarget | null;
  /**
   * A follow alert is raised only for a report without any alert. A trip alert is also raised
   * after a follow alert, which does not reach a locked screen.
   */
  canRaiseAlert(source: AlertSource, reportId: string): boolean;
  /**
   * Raises one alert for those of `alerts` that `canRaiseAlert` allows, most important first.
   * Trip alerts also go to `LocalNotifier`; follow alerts are in-app only.
   */
  raiseAlerts(source: AlertSource, alerts: readonly ReportAlert[]): void;
  showBanner(banner: AlertBanner): void;
  dismissBanner(): void;
  /** Handles a tap on a banner or a recent alert. `source` is `null` for a reminder. */
  openTarget(target: NotificationTarget, source: AlertSource | null): void;
  clearPendingTarget(): void;
  clearRecentAlerts(): void;
  /** Removes every trace of the alerts of `source`, including the once-per-report record. */
  removeAlerts(source: AlertSource): void;
}

export type AlertsStore = StoreApi<AlertsState>;

interface Burst {
  startedAt: number;
  alerts: ReportAlert[];
}

export async function createAlertsStore(
  context: StoreContext,
  { clock, connectivity, settings, usage }: CoreStores,
): Promise<AlertsStore> {
  const { getNow } = clock.getState();
  const persistedHistory = createPersistedValue(context.storage, {
    key: 'alerts',
    version: 2,
    schema: alertHistorySchema,
    migrations: { 1: migrateHistoryFromVersion1 },
  });
  const storedHistory = await persistedHistory.load();
  const bursts = new Map<AlertSource, Burst>();

  const store = createStore<AlertsState>((set, get) => ({
    ...EMPTY_HISTORY,
    banner: null,
    pendingTarget: null,
    canRaiseAlert(source, reportId) {
      const record = get().recordsByReportId[reportId];
      return record === undefined || (source === 'trip' && record.source === 'follow');
    },
    raiseAlerts(source, alerts) {
      const newAlerts = alerts.filter(({ reportId }) => get().canRaiseAlert(source, reportId));
      if (newAlerts.length > 0) {
        saveHistory(addAlerts(get(), newAlerts, { source, raisedAt: getNow() }));
        deliverAlerts(source, newAlerts);
      }
    },
    showBanner(banner) {
      if (connectivity.getState().isForeground) {
        set({ banner });
      }
    },
    dismissBanner: () => set({ banner: null }),
    openTarget(target, source) {
      set({ banner: null, pendingTarget: target });
      if (source !== null) {
        bursts.delete(source);
        usage.getState().track({ name: 'alertOpened', source });
      }
    },
    clearPendingTarget: () => set({ pendingTarget: null }),
    clearRecentAlerts: () => saveHistory({ ...get(), recentAlerts: [] }),
    removeAlerts(source) {
      bursts.delete(source);
      if (get().banner?.report?.source === source) {
        set({ banner: null });
      }
      saveHistory(filterHistory(get(), (entry) => entry.source !== source));
    },
  }));

  function saveHistory(history: AlertHistory): void {
    const retainedHistory = removeOldEntries(history, getNow());
    store.setState(retainedHistory);
    persistedHistory.saveInBackground(retainedHistory);
  }

  function deliverAlerts(source: AlertSource, alerts: ReportAlert[]): void {
    const lastBurst = bursts.get(source);
    const isUpdate = lastBurst !== undefined && getNow() - lastBurst.startedAt < BURST_WINDOW_MS;
    const burst = isUpdate ? lastBurst : { startedAt: getNow(), alerts: [] };
    burst.alerts.push(...alerts);
    bursts.set(source, burst);

    const notification = {
      ...createAlertNotification(source, burst.alerts, settings.getState().locale),
      isSilent: isUpdate,
    };
    if (source === 'trip') {
      runInBackground('Presenting a trip alert', context.localNotifier.present(notification));
    }
    const type = getElement(burst.alerts, 0).reportType;
    store.getState().showBanner({ ...notification, report: { source, type } });
    if (!isUpdate) {
      usage.getState().track({ name: 'alertRaised', source });
    }
  }

  if (storedHistory !== null) {
    saveHistory(storedHistory);
  }
  context.addCleanup(
    context.localNotifier.onOpen((target) => {
      store.getState().openTarget(target, target.kind === 'reminder' ? null : 'trip');
    }),
  );
  context.addDataEraser(() => {
    bursts.clear();
    store.setState({ ...EMPTY_HISTORY, banner: null });
    return persistedHistory.remove();
  });
  return store;
}
