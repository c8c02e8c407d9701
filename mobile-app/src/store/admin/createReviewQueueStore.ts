import { locateReport, sortReviewQueue, type LocatedReport, type Report } from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToReviewQueue } from '../../services/firebase/moderation';
import type { FeedStatus } from '../core/createFeedStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createQueryListener } from './createQueryListener';

interface ReviewQueueState {
  /** In review order. Never persisted. */
  reports: LocatedReport[];
  status: FeedStatus;
  retry(): void;
}

export type ReviewQueueStore = StoreApi<ReviewQueueState>;

/** Listens to the flagged reports for as long as the session has the moderator claim. */
export function createReviewQueueStore(
  context: StoreContext,
  { connectivity, session, timetable }: CoreStores,
): ReviewQueueStore {
  const store = createStore<ReviewQueueState>(() => ({
    reports: [],
    status: 'connecting',
    retry: updateListener,
  }));

  const listener = createQueryListener<Report>(connectivity, {
    name: 'the review queue',
    subscribe: (serverListener) =>
      subscribeToReviewQueue(context.firebase.firestore, serverListener),
    onItems(reports) {
      const { index } = timetable.getState();
      store.setState({
        reports: sortReviewQueue(reports).map((report) => locateReport(report, index)),
      });
    },
    onStatus: (status) => store.setState({ status }),
  });

  function updateListener(): void {
    if (session.getState().isModerator) {
      listener.start();
    } else {
      listener.stop();
      store.setState({ reports: [] });
    }
  }

  session.subscribe(({ isModerator }, previous) => {
    if (isModerator !== previous.isModerator) {
      updateListener();
    }
  });
  updateListener();
  context.addCleanup(listener.stop);
  return store;
}
