import { summarizeInspectionStats, type InspectionHistory } from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError, logUnlessConnectionError } from '../../services/firebase/errors';
import { fetchInspectionStats } from '../../services/firebase/inspectionStats';
import { withTimeout } from '../../services/withTimeout';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

const REQUEST_TIMEOUT_MS = 15_000;

/** `history` is `null` if the station has too few reports. */
export type InspectionHistoryResult =
  | { status: 'loading' | 'offline' | 'error' }
  | { status: 'loaded'; history: InspectionHistory | null };

interface InspectionHistoryState {
  resultsByStationId: Partial<Record<string, InspectionHistoryResult>>;
  /** A history that is already loaded stays visible during the request and after its failure. */
  loadHistory(stationId: string): Promise<void>;
}

export type InspectionHistoryStore = StoreApi<InspectionHistoryState>;

export function createInspectionHistoryStore(
  context: StoreContext,
  { clock, connectivity }: Pick<CoreStores, 'clock' | 'connectivity'>,
): InspectionHistoryStore {
  const store = createStore<InspectionHistoryState>(() => ({
    resultsByStationId: {},
    async loadHistory(stationId) {
      setResult(stationId, { status: 'loading' });
      setResult(stationId, await fetchResult(stationId));
    },
  }));

  function setResult(stationId: string, result: InspectionHistoryResult): void {
    const { resultsByStationId } = store.getState();
    if (result.status === 'loaded' || resultsByStationId[stationId]?.status !== 'loaded') {
      store.setState({ resultsByStationId: { ...resultsByStationId, [stationId]: result } });
    }
  }

  async function fetchResult(stationId: string): Promise<InspectionHistoryResult> {
    if (!connectivity.getState().isConnected) {
      return { status: 'offline' };
    }
    try {
      const request = fetchInspectionStats(context.firebase.firestore, stationId);
      const stats = await withTimeout(request, REQUEST_TIMEOUT_MS);
      const history = summarizeInspectionStats(stats, clock.getState().getNow());
      return { status: 'loaded', history };
    } catch (error) {
      logUnlessConnectionError('Loading the inspection history', error);
      return { status: isConnectionError(error) ? 'offline' : 'error' };
    }
  }

  return store;
}
