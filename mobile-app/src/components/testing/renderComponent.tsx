import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';

import { createToastStore, type ToastStore } from '../../store/core/createToastStore';
import type { Stores } from '../../store/createStores';
import { StoresContext } from '../../store/hooks';

/** Renders a shared component in English, with the only two stores that such components read. */
export function renderComponent(element: ReactElement): { toasts: ToastStore } {
  const stores = { settings: createStore(() => ({ locale: 'en' })), toasts: createToastStore() };
  render(<StoresContext value={stores as unknown as Stores}>{element}</StoresContext>);
  return stores;
}
