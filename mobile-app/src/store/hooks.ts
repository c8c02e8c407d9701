import type { TimetableIndex } from '@gleisfunk/timetable';
import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Stores, StoresByName } from './createStores';

type States = { [Name in keyof StoresByName]: ExtractState<StoresByName[Name]> };

export const StoresContext = createContext<Stores | null>(null);

/** For actions. It does not subscribe to any state. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

/** `selector` must return a stable value: wrap one that builds an object in `useShallow`. */
export function useAppStore<Name extends keyof States, Selection>(
  storeName: Name,
  selector: (state: States[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useStores();
  return useStore<StoreApi<States[Name]>, Selection>(stores[storeName], selector);
}

export function useTimetable(): TimetableIndex {
  return useAppStore('timetable', (state) => state.index);
}

/** Returns the corrected time and re-renders on every clock tick. */
export function useNow(): number {
  return useAppStore('clock', (state) => state.now);
}
