import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

export function useOpenSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}

/** A sheet is a native window, so it covers every view of the app, including toasts. */
export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
