import type { WeeklyRankingEntry } from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchWeeklyRanking } from '../../services/firebase/badges';
import { isConnectionError, logUnlessConnectionError } from '../../services/firebase/errors';
import { subscribeToSignOut } from '../core/createSessionStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { LoadStatus } from './listenToAccountData';

interface WeeklyRankingState {
  /** By descending score; `null` before the first response. Omits a rider who has opted out. */
  entries: WeeklyRankingEntry[] | null;
  status: LoadStatus;
  /** Keeps the previous entries while it loads and if it fails. */
  refreshRanking(): Promise<void>;
  setOptIn(isOptedIn: boolean): void;
}

export type WeeklyRankingStore = StoreApi<WeeklyRankingState>;

export function createWeeklyRankingStore(
  context: StoreContext,
  { profile, session, usage }: CoreStores,
): WeeklyRankingStore {
  const store = createStore<WeeklyRankingState>(() => ({
    entries: null,
    status: 'loading',
    refreshRanking,
    setOptIn(isOptedIn) {
      profile.getState().updatePreferences({ weeklyOptIn: isOptedIn });
      usage.getState().track({ name: 'weeklyOptInChanged', choice: isOptedIn ? 'on' : 'off' });
    },
  }));
  // Only the response to the latest request is applied.
  let latestRequestId = 0;

  /** The server can still list the rider while the opt-out is unsent. */
  function applyOptOut(entries: WeeklyRankingEntry[]): WeeklyRankingEntry[] {
    const { weeklyOptIn } = profile.getState().profile;
    return entries.filter((entry) => weeklyOptIn || !entry.isCaller);
  }

  async function loadRanking(): Promise<Partial<WeeklyRankingState>> {
    try {
      const { entries } = await fetchWeeklyRanking(context.firebase.functions);
      return { entries: applyOptOut(entries), status: 'ready' };
    } catch (error) {
      logUnlessConnectionError('Loading the weekly ranking', error);
      return { status: isConnectionError(error) ? 'offline' : 'error' };
    }
  }

  async function refreshRanking(): Promise<void> {
    const requestId = ++latestRequestId;
    store.setState({ status: 'loading' });
    const result = await loadRanking();
    if (requestId === latestRequestId) {
      store.setState(result);
    }
  }

  profile.subscribe((state, previous) => {
    const { entries } = store.getState();
    if (entries === null) {
      return;
    }
    if (state.profile.weeklyOptIn !== previous.profile.weeklyOptIn) {
      store.setState({ entries: applyOptOut(entries) });
    }
    if ('weeklyOptIn' in previous.pendingChanges && !('weeklyOptIn' in state.pendingChanges)) {
      void refreshRanking();
    }
  });
  subscribeToSignOut(session, () => {
    latestRequestId += 1;
    store.setState({ entries: null, status: 'loading' });
  });
  return store;
}
