import type {
  Analytics,
  AppLifecycle,
  Clock,
  DeviceInfo,
  FirebaseClients,
  KeyValueStorage,
  LocalNotifier,
  LocationProvider,
  NetworkMonitor,
  PushGateway,
} from '../ports';

/** Everything that an entry point hands in. */
export interface AppDependencies {
  firebase: FirebaseClients;
  analytics: Analytics;
  appLifecycle: AppLifecycle;
  /** Uncorrected. Report and trip times come from the clock store, which adds the server offset. */
  deviceClock: Clock;
  deviceInfo: DeviceInfo;
  localNotifier: LocalNotifier;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  storage: KeyValueStorage;
  /** The encoded timetable that ships with the app. */
  bundledTimetableSnapshot: unknown;
}

export interface StoreContext extends AppDependencies {
  /** Registers a function that ends a subscription or timer when the stores are disposed. */
  addCleanup(cleanup: () => void): void;
  /** Registers a function that erases a store's personal data when the rider deletes their data. */
  addDataEraser(eraseData: () => void | Promise<void>): void;
  /** Calls every registered data eraser. */
  eraseLocalData(): Promise<void>;
}
