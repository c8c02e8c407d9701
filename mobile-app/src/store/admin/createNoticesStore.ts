import { eventNoticeSchema, type EventNotice } from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { subscribeToEventNotices } from '../../services/firebase/eventNotices';
import type { FeedStatus } from '../core/createFeedStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createQueryListener } from './createQueryListener';

interface NoticesState {
  /** The last list from the server, earliest first. It can hold notices that have since ended. */
  notices: EventNotice[];
  status: FeedStatus;
  retry(): void;
}

export type NoticesStore = StoreApi<NoticesState>;

export async function createNoticesStore(
  context: StoreContext,
  { clock, connectivity }: CoreStores,
): Promise<NoticesStore> {
  const cache = createPersistedValue(context.storage, {
    key: 'eventNotices',
    version: 1,
    schema: z.array(eventNoticeSchema),
  });
  const cachedNotices = (await cache.load()) ?? [];

  const store = createStore<NoticesState>(() => ({
    notices: cachedNotices,
    status: 'connecting',
    retry: () => listener.start(),
  }));

  const listener = createQueryListener<EventNotice>(connectivity, {
    name: 'event notices',
    subscribe: (serverListener) =>
      subscribeToEventNotices(
        context.firebase.firestore,
        clock.getState().getNow(),
        serverListener,
      ),
    onItems(notices) {
      store.setState({ notices });
      cache.saveInBackground(notices);
    },
    onStatus: (status) => store.setState({ status }),
  });

  listener.start();
  context.addCleanup(listener.stop);
  return store;
}
