import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { create } from 'zustand';

/** The heights of the tab bar and of footers on the focused screen, by component id. */
const useHeightsById = create<Record<string, number>>(() => ({}));

/** Keeps toasts above a bar of `height` at the bottom of the calling screen, while it is focused. */
export function useBottomBarRegistration(height: number): void {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useHeightsById.setState({ [id]: height });
      return () => useHeightsById.setState(({ [id]: _height, ...others }) => others, true);
    }, [id, height]),
  );
}

export function useTotalBottomBarHeight(): number {
  return useHeightsById((heights) => Object.values(heights).reduce((sum, item) => sum + item, 0));
}
