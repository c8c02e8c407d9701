import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../../i18n/translator';

interface ToastContent {
  messageKey: MessageKey;
  parameters?: Record<string, string | number>;
  tone: 'success' | 'info' | 'error';
  /** Stays until the rider dismisses it, for a result that can arrive with the screen off. */
  isPersistent?: boolean;
}

export interface Toast extends ToastContent {
  id: number;
}

interface ToastState {
  /** Oldest first. The host dismisses a toast that is not persistent after a few seconds. */
  toasts: Toast[];
  showToast(content: ToastContent): void;
  dismissToast(toastId: number): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextToastId = 0;

  return createStore<ToastState>((set, get) => ({
    toasts: [],
    showToast(content) {
      const otherToasts = get().toasts.filter((toast) => toast.messageKey !== content.messageKey);
      set({ toasts: [...otherToasts, { ...content, id: nextToastId++ }] });
    },
    dismissToast: (toastId) => set({ toasts: get().toasts.filter(({ id }) => id !== toastId) }),
  }));
}
