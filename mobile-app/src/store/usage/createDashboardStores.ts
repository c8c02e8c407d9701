import {
  getFirstSummarizedDay,
  summarizeUsage,
  type UsagePeriod,
  type UsageSummary,
} from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError, isPermissionDenied } from '../../services/firebase/errors';
import { fetchUsageTotals } from '../../services/firebase/usage';
import { logError } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createCityDayReader } from './createCityDayReader';

type LoadFailure = 'offline' | 'denied' | 'error';

interface UsageDashboardState {
  /** In memory only. It stays during a reload and after one that failed, unless it was denied. */
  summaries: Record<UsagePeriod, UsageSummary> | null;
  isLoading: boolean;
  failure: LoadFailure | null;
  loadSummaries(): Promise<void>;
}

export interface DashboardStores {
  usageDashboard: StoreApi<UsageDashboardState>;
}

const INITIAL_STATE = { summaries: null, isLoading: false, failure: null };

function classifyFailure(error: unknown): LoadFailure {
  if (isConnectionError(error)) {
    return 'offline';
  }
  return isPermissionDenied(error) ? 'denied' : 'error';
}

export function createDashboardStores(context: StoreContext, sources: CoreStores): DashboardStores {
  const getToday = createCityDayReader(sources);
  const store = createStore<UsageDashboardState>(() => ({ ...INITIAL_STATE, loadSummaries }));
  // A load that finds another number here was superseded, and discards its result.
  let currentLoadNumber = 0;

  async function fetchNextState(): Promise<Partial<UsageDashboardState>> {
    const today = getToday();
    try {
      const totals = await fetchUsageTotals(
        context.firebase.firestore,
        getFirstSummarizedDay(today),
      );
      return {
        summaries: { 7: summarizeUsage(totals, today, 7), 30: summarizeUsage(totals, today, 30) },
      };
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'error') {
        logError('Loading the usage totals', error);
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
  return { usageDashboard: store };
}
