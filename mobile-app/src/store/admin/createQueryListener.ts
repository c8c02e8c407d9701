import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '../../ports';
import type { ServerListener } from '../../services/firebase/serverListener';
import { logError } from '../../services/logError';
import type { ConnectivityStore } from '../core/createConnectivityStore';
import type { FeedStatus } from '../core/createFeedStore';

interface QueryListenerOptions<Item> {
  /** Names the query in the error log. */
  name: string;
  subscribe(serverListener: ServerListener<Item[]>): Unsubscribe;
  onItems(items: Item[]): void;
  onStatus(status: FeedStatus): void;
}

interface QueryListener {
  /** Starts listening, or starts over, as is needed after an error. */
  start(): void;
  stop(): void;
}

/** While started, keeps a Firestore listener attached whenever the app is online and in the foreground. */
export function createQueryListener<Item>(
  connectivity: ConnectivityStore,
  { name, subscribe, onItems, onStatus }: QueryListenerOptions<Item>,
): QueryListener {
  let detachListener: Unsubscribe | undefined;
  let unsubscribeFromConnectivity: Unsubscribe | undefined;

  const serverListener: ServerListener<Item[]> = {
    onValue(items) {
      onItems(items);
      onStatus('live');
    },
    onDisconnect: () => onStatus('offline'),
    onError(error) {
      logError(`Listening to ${name}`, error);
      onStatus('error');
    },
  };

  function updateListener(): void {
    const { isConnected, isForeground } = connectivity.getState();
    detachListener?.();
    onStatus(isConnected ? 'connecting' : 'offline');
    detachListener = isConnected && isForeground ? subscribe(serverListener) : undefined;
  }

  function stop(): void {
    unsubscribeFromConnectivity?.();
    detachListener?.();
    detachListener = undefined;
  }

  function start(): void {
    stop();
    unsubscribeFromConnectivity = connectivity.subscribe((state, previous) => {
      if (!shallow(state, previous)) {
        updateListener();
      }
    });
    updateListener();
  }

  return { start, stop };
}
