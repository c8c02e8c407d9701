import {
  REPORT_TYPES,
  getLegPlan,
  legPlanSchema,
  type ReportType,
  type TripRoute,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import type { StoreContext } from '../StoreContext';

const MAX_RECENT_TRIP_COUNT = 5;

const recentTripSchema = z.object({ leg: legPlanSchema, nextLeg: z.nullable(legPlanSchema) });

const tripPreferencesSchema = z.object({
  /** Report types that raise no trip alert. They are still listed. */
  mutedReportTypes: z.array(z.enum(REPORT_TYPES)),
  isReminderEnabled: z.boolean(),
  hasPromptedForPermissions: z.boolean(),
  /** Newest first. */
  recentTrips: z.array(recentTripSchema),
});
type TripPreferences = z.infer<typeof tripPreferencesSchema>;

interface TripPreferencesState extends TripPreferences {
  setAlertEnabled(type: ReportType, isEnabled: boolean): void;
  setReminderEnabled(isReminderEnabled: boolean): void;
  recordPermissionPrompt(): void;
  addRecentTrip(route: TripRoute): void;
  clearRecentTrips(): void;
}

export type TripPreferencesStore = StoreApi<TripPreferencesState>;

const DEFAULT_PREFERENCES: TripPreferences = {
  mutedReportTypes: [],
  isReminderEnabled: true,
  hasPromptedForPermissions: false,
  recentTrips: [],
};

/** Kept on the device only. */
export async function createTripPreferencesStore(
  context: StoreContext,
): Promise<TripPreferencesStore> {
  const persistedPreferences = createPersistedValue(context.storage, {
    key: 'tripPreferences',
    version: 1,
    schema: tripPreferencesSchema,
  });
  const initialPreferences = (await persistedPreferences.load()) ?? DEFAULT_PREFERENCES;

  const store = createStore<TripPreferencesState>((set, get) => ({
    ...initialPreferences,
    setAlertEnabled(type, isEnabled) {
      const otherTypes = get().mutedReportTypes.filter((mutedType) => mutedType !== type);
      set({ mutedReportTypes: isEnabled ? otherTypes : [...otherTypes, type] });
    },
    setReminderEnabled: (isReminderEnabled) => set({ isReminderEnabled }),
    recordPermissionPrompt: () => set({ hasPromptedForPermissions: true }),
    addRecentTrip({ leg, nextLeg }) {
      const recentTrip = { leg: getLegPlan(leg), nextLeg: nextLeg && getLegPlan(nextLeg) };
      const json = JSON.stringify(recentTrip);
      const otherTrips = get().recentTrips.filter((other) => JSON.stringify(other) !== json);
      set({ recentTrips: [recentTrip, ...otherTrips].slice(0, MAX_RECENT_TRIP_COUNT) });
    },
    clearRecentTrips: () => set({ recentTrips: [] }),
  }));

  store.subscribe((state) =>
    persistedPreferences.saveInBackground(tripPreferencesSchema.parse(state)),
  );
  context.addDataEraser(() => store.setState(DEFAULT_PREFERENCES));
  return store;
}
