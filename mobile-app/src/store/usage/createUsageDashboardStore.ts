import { getRefusalReason, type UsageSummaries } from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError } from '../../services/firebase/errors';
import { fetchUsageSummaries } from '../../services/firebase/usage';
import { logError } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

type LoadFailure = 'offline' | 'denied' | 'error';

interface UsageDashboardState {
  /** In memory only. It stays during a reload and after one that failed, unless it was denied. */
  summaries: UsageSummaries | null;
  isLoading: boolean;
  failure: LoadFailure | null;
  loadSummaries(): Promise<void>;
}

export type UsageDashboardStore = StoreApi<UsageDashboardState>;

const INITIAL_STATE = { summaries: null, isLoading: false, failure: null };

function classifyFailure(error: unknown): LoadFailure {
  if (isConnectionError(error)) {
    return 'offline';
  }
  return getRefusalReason(error) === 'moderatorRequired' ? 'denied' : 'error';
}

export function createUsageDashboardStore(
  context: StoreContext,
  sources: CoreStores,
): UsageDashboardStore {
  const store = createStore<UsageDashboardState>(() => ({ ...INITIAL_STATE, loadSummaries }));
  // A load that finds another number here was superseded, and discards its result.
  let currentLoadNumber = 0;

  async function fetchNextState(): Promise<Partial<UsageDashboardState>> {
    try {
      return { summaries: await fetchUsageSummaries(context.firebase.functions) };
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'error') {
        logError('Loading the usage summaries', error);
      }
      return failure === 'denied' ? { failure, summaries: null } : { failure };
    }
  }

  async function loadSummaries(): Promise<void> {
    const loadNumber = ++currentLoadNumber;
    store.setState({ isLoading: true, failure: null });
    const nextState = await fetchNextState();
    if (loadNumber === currentLoadNumber) {
      store.setState({ ...nextState, isLoading: false });
    }
  }

  sources.session.subscribe(({ isModerator }, previous) => {
    if (previous.isModerator && !isModerator) {
      currentLoadNumber += 1;
      store.setState(INITIAL_STATE);
    }
  });
  return store;
}
