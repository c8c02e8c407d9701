import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';

import { createToastStore, type ToastStore } from '../../store/core/createToastStore';
import type { Stores } from '../../store/createStores';
import { StoresContext } from '../../store/hooks';
import { APP_FONTS } from '../../theme/fonts';

/** Renders a shared component in English, with the only two stores that such components read. */
export async function renderComponent(element: ReactElement): Promise<{ toasts: ToastStore }> {
  await loadAsync(APP_FONTS);
  const stores = { settings: createStore(() => ({ locale: 'en' })), toasts: createToastStore() };
  render(<StoresContext value={stores as unknown as Stores}>{element}</StoresContext>);
  return stores;
}
