import {
  createIncrementalStationSearch,
  type StationSearch,
  type Timetable,
} from '@gleisfunk/timetable';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

const MAX_RECENT_SEARCH_COUNT = 6;
/** Keeps the JS thread free for the first screen. */
const INDEXING_DELAY_MS = 1500;
/** Small enough that a batch blocks neither a gesture nor a keystroke. */
const INDEXING_BATCH_SIZE = 40;

/** The result that the rider opened. The typed text is not stored. */
const recentSearchSchema = z.object({ type: z.enum(['station', 'line']), id: z.string() });
export type RecentSearch = z.infer<typeof recentSearchSchema>;

interface SearchState {
  /** Replaced when the timetable is. */
  searchStations: StationSearch;
  /** Newest first. An entry can refer to an id that a timetable refresh has removed. */
  recentSearches: RecentSearch[];
  addRecentSearch(entry: RecentSearch): void;
  removeRecentSearch(entry: RecentSearch): void;
  clearRecentSearches(): void;
  trackCompletedSearch(resultCount: number): void;
}

export type SearchStore = StoreApi<SearchState>;

export async function createSearchStore(
  context: StoreContext,
  { timetable, usage }: Pick<CoreStores, 'timetable' | 'usage'>,
): Promise<SearchStore> {
  const persistedSearches = createPersistedValue(context.storage, {
    key: 'recentSearches',
    version: 1,
    schema: z.array(recentSearchSchema),
  });
  const initialSearches = (await persistedSearches.load()) ?? [];
  let indexingTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<SearchState>(() => ({
    searchStations: startIndexing(timetable.getState().index.timetable),
    recentSearches: initialSearches,
    addRecentSearch: (entry) => setRecentSearches([entry, ...getOtherSearches(entry)]),
    removeRecentSearch: (entry) => setRecentSearches(getOtherSearches(entry)),
    clearRecentSearches: () => setRecentSearches([]),
    trackCompletedSearch(resultCount) {
      const outcome = resultCount > 0 ? 'result' : 'noResult';
      usage.getState().track({ name: 'searchCompleted', outcome });
    },
  }));

  /** Builds the index in batches, ahead of the first search. */
  function startIndexing(source: Timetable): StationSearch {
    const { indexStations, searchStations } = createIncrementalStationSearch(source);
    function indexBatch(): void {
      if (!indexStations(INDEXING_BATCH_SIZE)) {
        indexingTimer = setTimeout(indexBatch, 0);
      }
    }
    clearTimeout(indexingTimer);
    indexingTimer = setTimeout(indexBatch, INDEXING_DELAY_MS);
    return searchStations;
  }

  function getOtherSearches({ type, id }: RecentSearch): RecentSearch[] {
    return store
      .getState()
      .recentSearches.filter((other) => other.type !== type || other.id !== id);
  }

  function setRecentSearches(searches: RecentSearch[]): void {
    const recentSearches = searches.slice(0, MAX_RECENT_SEARCH_COUNT);
    store.setState({ recentSearches });
    persistedSearches.saveInBackground(recentSearches);
  }

  context.addCleanup(
    timetable.subscribe(({ index }, previous) => {
      if (index !== previous.index) {
        store.setState({ searchStations: startIndexing(index.timetable) });
      }
    }),
  );
  context.addCleanup(() => clearTimeout(indexingTimer));
  context.addDataEraser(() => {
    store.setState({ recentSearches: [] });
    return persistedSearches.remove();
  });
  return store;
}
