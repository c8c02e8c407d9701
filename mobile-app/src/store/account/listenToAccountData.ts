import type { Unsubscribe } from '../../ports';
import type { ServerListener } from '../../services/firebase/serverListener';
import { logError } from '../../services/logError';
import { subscribeToResume } from '../core/createConnectivityStore';
import { runForEachUser } from '../core/createSessionStore';
import type { BaseStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'error';

interface AccountDataSource<Value> {
  /** Names the data in the log. */
  name: string;
  subscribe(uid: string, listener: ServerListener<Value>): Unsubscribe;
  onValue(value: Value): void;
  onStatus(status: LoadStatus): void;
}

/** Subscribes to `source` while a registered rider is signed in. Returns a function that retries. */
export function listenToAccountData<Value>(
  context: StoreContext,
  { connectivity, session }: Pick<BaseStores, 'connectivity' | 'session'>,
  source: AccountDataSource<Value>,
): () => void {
  let unsubscribe: Unsubscribe | null = null;

  function attachListener(): void {
    const { user } = session.getState();
    if (!user?.isRegistered || unsubscribe !== null) {
      return;
    }
    source.onStatus(connectivity.getState().isConnected ? 'loading' : 'offline');
    unsubscribe = source.subscribe(user.uid, {
      onValue(value) {
        source.onValue(value);
        source.onStatus('ready');
      },
      onDisconnect: () => source.onStatus('offline'),
      onError(error) {
        logError(`Listening to ${source.name}`, error);
        unsubscribe = null;
        source.onStatus('error');
      },
    });
  }

  function detachListener(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  context.addCleanup(
    runForEachUser(session, () => {
      attachListener();
      return detachListener;
    }),
  );
  context.addCleanup(subscribeToResume(connectivity, attachListener));
  return () => {
    detachListener();
    attachListener();
  };
}
