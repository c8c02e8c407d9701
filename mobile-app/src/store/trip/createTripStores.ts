import { createAlertsStore, type AlertsStore } from '../alerts/createAlertsStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createTripDeviceStore, type TripDeviceStore } from './createTripDeviceStore';
import {
  createTripPreferencesStore,
  type TripPreferencesStore,
} from './createTripPreferencesStore';
import { createTripStore, type TripStore } from './createTripStore';
import { watchExitReminder } from './watchExitReminder';
import { watchMissedExit } from './watchMissedExit';
import { watchTripAlerts } from './watchTripAlerts';

export interface TripStores {
  alerts: AlertsStore;
  trip: TripStore;
  tripDevice: TripDeviceStore;
  tripPreferences: TripPreferencesStore;
}

export async function createTripStores(
  context: StoreContext,
  core: CoreStores,
): Promise<TripStores> {
  const alerts = await createAlertsStore(context, core);
  const tripPreferences = await createTripPreferencesStore(context);
  const trip = await createTripStore(context, { ...core, tripPreferences });
  const tripDevice = createTripDeviceStore(context, { ...core, trip, tripPreferences });
  const stores = { alerts, trip, tripDevice, tripPreferences };
  watchTripAlerts(context, { ...core, ...stores });
  watchMissedExit(context, { ...core, ...stores });
  await watchExitReminder(context, { ...core, ...stores });
  return stores;
}
