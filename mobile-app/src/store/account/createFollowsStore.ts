import type { Follow, FollowTarget } from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToFollows, writeFollow } from '../../services/firebase/follows';
import { logError } from '../../services/logError';
import { runForEachUser } from '../core/createSessionStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createAccountCache } from './createAccountCache';
import {
  addTargetName,
  applyFollowChange,
  followChangeSchema,
  getTargetIds,
  isSameTarget,
  namedFollowSchema,
  type FollowChange,
  type NamedFollow,
} from './followList';
import { listenToAccountData, type LoadStatus } from './listenToAccountData';

const followCacheSchema = z.object({
  /** `null` until the server's list has reached this device. */
  serverFollows: z.nullable(z.array(namedFollowSchema)),
  /** At most one change per target. The server has not acknowledged them. */
  pendingChanges: z.array(followChangeSchema),
});
type FollowCache = z.infer<typeof followCacheSchema>;

interface FollowSelection {
  /** Includes pending changes. In no defined order. */
  follows: NamedFollow[];
  followedStationIds: ReadonlySet<string>;
  followedLineIds: ReadonlySet<string>;
  hasLoaded: boolean;
  hasPendingChanges: boolean;
}

interface FollowsState extends FollowSelection {
  status: LoadStatus;
  isFollowed(target: FollowTarget): boolean;
  /** Applies at once and is sent when possible, also after a restart. Requires an account. */
  setFollowed(target: FollowTarget, isFollowed: boolean): void;
  retry(): void;
}

export type FollowsStore = StoreApi<FollowsState>;

function selectFollows({ serverFollows, pendingChanges }: FollowCache): FollowSelection {
  const follows = pendingChanges.reduce(applyFollowChange, serverFollows ?? []);
  return {
    follows,
    followedStationIds: getTargetIds(follows, 'station'),
    followedLineIds: getTargetIds(follows, 'line'),
    hasLoaded: serverFollows !== null,
    hasPendingChanges: pendingChanges.length > 0,
  };
}

export async function createFollowsStore(
  context: StoreContext,
  sources: CoreStores,
): Promise<FollowsStore> {
  const { clock, session, timetable, toasts, usage } = sources;
  const { firestore } = context.firebase;
  const cache = await createAccountCache<FollowCache>(context, session, {
    key: 'follows',
    version: 1,
    schema: followCacheSchema,
    emptyValue: { serverFollows: null, pendingChanges: [] },
  });
  const store = createStore<FollowsState>((_set, get) => ({
    ...selectFollows(cache.getState()),
    status: 'loading',
    isFollowed: ({ targetType, targetId }) =>
      (targetType === 'line' ? get().followedLineIds : get().followedStationIds).has(targetId),
    setFollowed,
    retry: () => restartListener(),
  }));
  cache.subscribe((value) => store.setState(selectFollows(value)));

  function createNamedFollow(follow: Omit<NamedFollow, 'name'>): NamedFollow {
    return addTargetName(follow, timetable.getState().index, store.getState().follows);
  }

  /** Ignores `change` if a later change or a sign-out has replaced it. */
  function completeChange(change: FollowChange, isAccepted: boolean): void {
    const { serverFollows, pendingChanges } = cache.getState();
    if (pendingChanges.includes(change)) {
      cache.setState({
        serverFollows: isAccepted ? applyFollowChange(serverFollows ?? [], change) : serverFollows,
        pendingChanges: pendingChanges.filter((pendingChange) => pendingChange !== change),
      });
    }
  }

  async function sendChange(change: FollowChange): Promise<void> {
    const { user } = session.getState();
    if (user === null) {
      return;
    }
    try {
      await writeFollow(firestore, user.uid, change.follow, change.isFollowed);
      completeChange(change, true);
    } catch (error) {
      logError('Saving a follow', error);
      completeChange(change, false);
      toasts.getState().showToast({ messageKey: 'saved.follow.notSaved', tone: 'error' });
    }
  }

  function setFollowed(target: FollowTarget, isFollowed: boolean): void {
    if (store.getState().isFollowed(target) === isFollowed) {
      return;
    }
    const createdAt = clock.getState().getNow();
    const change = { follow: createNamedFollow({ ...target, createdAt }), isFollowed };
    const otherChanges = cache
      .getState()
      .pendingChanges.filter(({ follow }) => !isSameTarget(follow, target));
    cache.setState({ pendingChanges: [...otherChanges, change] });
    const action = isFollowed ? 'followed' : 'unfollowed';
    usage.getState().track({ name: 'followChanged', target: target.targetType, action });
    void sendChange(change);
  }

  const restartListener = listenToAccountData<Follow[]>(context, sources, {
    name: 'follows',
    subscribe: (uid, listener) => subscribeToFollows(firestore, uid, listener),
    onValue: (follows) => cache.setState({ serverFollows: follows.map(createNamedFollow) }),
    onStatus: (status) => store.setState({ status }),
  });
  context.addCleanup(
    runForEachUser(session, () => {
      cache.getState().pendingChanges.forEach((change) => void sendChange(change));
      return undefined;
    }),
  );
  return store;
}
