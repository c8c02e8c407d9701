import { LOCALES, selectLocale, type Locale } from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import type { StoreContext } from '../StoreContext';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const settingsSchema = z.object({
  locale: z.enum(LOCALES),
  appearance: z.enum(APPEARANCES),
  hasCompletedOnboarding: z.boolean(),
});
type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  setLocale(locale: Locale): void;
  setAppearance(appearance: Appearance): void;
  completeOnboarding(): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(context: StoreContext): Promise<SettingsStore> {
  const persistedSettings = createPersistedValue(context.storage, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
  });
  const defaultSettings: Settings = {
    locale: selectLocale(context.deviceInfo.languageCodes),
    appearance: 'system',
    hasCompletedOnboarding: false,
  };
  const initialSettings = (await persistedSettings.load()) ?? defaultSettings;

  const store = createStore<SettingsState>((set) => ({
    ...initialSettings,
    setLocale: (locale) => set({ locale }),
    setAppearance: (appearance) => set({ appearance }),
    completeOnboarding: () => set({ hasCompletedOnboarding: true }),
  }));

  store.subscribe((state) => persistedSettings.saveInBackground(settingsSchema.parse(state)));
  context.addDataEraser(() => store.setState(defaultSettings));
  return store;
}
