import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTranslator, type Translate } from '../../i18n/translator';
import type { LocationFix, PermissionStatus } from '../../ports';
import { createOperationQueue } from '../../services/createOperationQueue';
import { logError, runInBackground } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { trackPermissionAnswer } from '../usage/trackPermissionAnswer';
import type { TripPreferencesStore } from './createTripPreferencesStore';
import type { TripStore } from './createTripStore';

/** iOS delivers a fix every second, and each tick updates every store that shows a time. */
const MIN_TICK_INTERVAL_MS = 4000;

type TripPermission = 'location' | 'notifications';

/** `foreground` tracking stops when the screen locks. `failed`: for example, services are off. */
type TrackingStatus = 'off' | 'unauthorized' | 'foreground' | 'background' | 'failed';

interface TripDeviceState {
  permissions: Record<TripPermission, PermissionStatus>;
  trackingStatus: TrackingStatus;
  requestPermission(permission: TripPermission): Promise<void>;
}

export type TripDeviceStore = StoreApi<TripDeviceState>;

/** Owns the permissions of a trip, and runs location updates exactly while a trip is active. */
export function createTripDeviceStore(
  context: StoreContext,
  sources: CoreStores & { trip: TripStore; tripPreferences: TripPreferencesStore },
): TripDeviceStore {
  const { clock, connectivity, feed, settings, trip, tripPreferences, usage } = sources;
  const { localNotifier, locationProvider } = context;
  const providers = { location: locationProvider, notifications: localNotifier };
  // A stop must not overtake the start before it.
  const enqueueOperation = createOperationQueue();

  const store = createStore<TripDeviceState>(() => ({
    permissions: { location: 'undetermined', notifications: 'undetermined' },
    trackingStatus: 'off',
    requestPermission: (permission) =>
      enqueueOperation(`Requesting the ${permission} permission`, async () => {
        await promptForPermission(permission);
        await synchronizeTracking();
      }),
  }));

  function getTranslate(): Translate {
    return getTranslator(settings.getState().locale);
  }

  function handleFix(fix: LocationFix): void {
    trip.getState().applyFix(fix);
    // Android pauses timers in the background; the tick reconnects the feed and flushes the outbox.
    const { now, getNow, tick } = clock.getState();
    if (Math.abs(getNow() - now) >= MIN_TICK_INTERVAL_MS) {
      tick();
    }
  }

  async function promptForPermission(permission: TripPermission): Promise<void> {
    const status = await providers[permission].requestPermission();
    trackPermissionAnswer(usage, permission, status);
  }

  async function startTracking(): Promise<TrackingStatus> {
    const t = getTranslate();
    try {
      await locationProvider.startTracking({
        notificationTitle: t('alerts.tracking.title'),
        notificationBody: t('alerts.tracking.body'),
        onFix: handleFix,
      });
      return locationProvider.supportsBackgroundTracking ? 'background' : 'foreground';
    } catch (error) {
      logError('Starting location updates', error);
      return 'failed';
    }
  }

  async function synchronizeTracking(): Promise<void> {
    const permissions = {
      location: await locationProvider.getPermission(),
      notifications: await localNotifier.getPermission(),
    };
    const { trackingStatus } = store.getState();
    const hasTrip = trip.getState().trip !== null;
    if (!hasTrip || permissions.location !== 'granted') {
      // This also ends updates that the system has restored for an earlier process.
      await locationProvider.stopTracking();
      store.setState({ permissions, trackingStatus: hasTrip ? 'unauthorized' : 'off' });
    } else if (trackingStatus === 'background' || trackingStatus === 'foreground') {
      store.setState({ permissions });
    } else {
      store.setState({ permissions, trackingStatus: await startTracking() });
    }
  }

  function synchronizeInBackground(): void {
    feed.getState().setKeepAliveInBackground(trip.getState().trip !== null);
    void enqueueOperation('Updating location tracking', synchronizeTracking);
  }

  function promptAtTripStart(): void {
    void enqueueOperation('Requesting the trip permissions', async () => {
      const { hasPromptedForPermissions, recordPermissionPrompt } = tripPreferences.getState();
      for (const permission of ['location', 'notifications'] as const) {
        const status = await providers[permission].getPermission();
        // Android reports notifications as `denied` before the first prompt.
        if (status === 'undetermined' || (status === 'denied' && !hasPromptedForPermissions)) {
          await promptForPermission(permission);
        }
      }
      recordPermissionPrompt();
    });
  }

  function updateChannelNames(): void {
    const t = getTranslate();
    const names = {
      alerts: t('alerts.channels.alerts'),
      reminders: t('alerts.channels.reminders'),
    };
    runInBackground('Naming the notification channels', localNotifier.setChannelNames(names));
  }

  const unsubscribers = [
    trip.subscribe((state, previous) => {
      if (state.trip?.startedAt !== previous.trip?.startedAt) {
        if (state.trip !== null) {
          promptAtTripStart();
        }
        synchronizeInBackground();
      }
    }),
    // The rider can change a permission in the system settings.
    connectivity.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) {
        synchronizeInBackground();
      }
    }),
    settings.subscribe((state, previous) => {
      if (state.locale !== previous.locale) {
        updateChannelNames();
      }
    }),
  ];
  unsubscribers.forEach(context.addCleanup);
  updateChannelNames();
  synchronizeInBackground();
  return store;
}
