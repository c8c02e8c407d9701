import { removeUnreadValues } from '../services/createPersistedValue';
import { createAccountStores, type AccountStores } from './account/createAccountStores';
import { createAdminStores, type AdminStores } from './admin/createAdminStores';
import { createCoreStores, type CoreStores } from './createCoreStores';
import { createMapStores, type MapStores } from './map/createMapStores';
import type { AppDependencies, StoreContext } from './StoreContext';
import { createTripStores, type TripStores } from './trip/createTripStores';

export type StoresByName = CoreStores & TripStores & AccountStores & MapStores & AdminStores;

export type Stores = StoresByName & {
  /** Ends all subscriptions and timers, as the end of the process would. */
  dispose(): void;
};

/** Creates the stores with their persisted state. It never waits for the network. */
export async function createStores(dependencies: AppDependencies): Promise<Stores> {
  const cleanups: (() => void)[] = [];
  const dataErasers: (() => void | Promise<void>)[] = [];
  const context: StoreContext = {
    ...dependencies,
    addCleanup: (cleanup) => cleanups.push(cleanup),
    addDataEraser: (eraseData) => dataErasers.push(eraseData),
    async eraseLocalData() {
      await removeUnreadValues(dependencies.storage);
      await Promise.all(dataErasers.map(async (eraseData) => eraseData()));
    },
  };

  const core = await createCoreStores(context);
  // Trip stores subscribe to the reports first, so a trip alert takes precedence over a follow alert.
  const trip = await createTripStores(context, core);
  return {
    ...core,
    ...trip,
    ...(await createAccountStores(context, { ...core, ...trip })),
    ...(await createMapStores(context, core)),
    ...(await createAdminStores(context, core)),
    dispose: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
