import {
  BADGE_TIERS,
  DAY_MS,
  badgeProgressSchema,
  type BadgeProgress,
  type BadgeTier,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToBadgeProgress } from '../../services/firebase/badges';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createAccountCache } from './createAccountCache';
import { listenToAccountData, type LoadStatus } from './listenToAccountData';

const badgeCacheSchema = z.object({
  /** `null` until the server's value has reached this device. */
  progress: z.nullable(badgeProgressSchema),
  /** A new tier that the rider has not seen yet. */
  tierToCelebrate: z.nullable(z.enum(BADGE_TIERS)),
});
type BadgeCache = z.infer<typeof badgeCacheSchema>;

interface BadgesState extends BadgeCache {
  status: LoadStatus;
  dismissCelebration(): void;
  retry(): void;
}

export type BadgesStore = StoreApi<BadgesState>;

/** Returns the current tier if it was earned within a day before `now`. */
function getRecentTier({ tier, earnedAt }: BadgeProgress, now: number): BadgeTier | null {
  return tier !== null && now - (earnedAt[tier] ?? 0) < DAY_MS ? tier : null;
}

export async function createBadgesStore(
  context: StoreContext,
  sources: CoreStores,
): Promise<BadgesStore> {
  const { clock, session, usage } = sources;
  const cache = await createAccountCache<BadgeCache>(context, session, {
    key: 'badges',
    version: 1,
    schema: badgeCacheSchema,
    emptyValue: { progress: null, tierToCelebrate: null },
  });
  const store = createStore<BadgesState>(() => ({
    ...cache.getState(),
    status: 'loading',
    dismissCelebration: () => cache.setState({ tierToCelebrate: null }),
    retry: () => restartListener(),
  }));
  cache.subscribe((value) => store.setState(value));

  function applyProgress(progress: BadgeProgress): void {
    const previousProgress = cache.getState().progress;
    if (previousProgress === null) {
      // After a sign-in, an older tier is not celebrated, and no tier counts as reached again.
      const tierToCelebrate = getRecentTier(progress, clock.getState().getNow());
      cache.setState({ progress, tierToCelebrate });
    } else if (progress.tier !== null && progress.tier !== previousProgress.tier) {
      cache.setState({ progress, tierToCelebrate: progress.tier });
      usage.getState().track({ name: 'tierReached' });
    } else {
      cache.setState({ progress });
    }
  }

  const restartListener = listenToAccountData<BadgeProgress>(context, sources, {
    name: 'badge progress',
    subscribe: (uid, listener) =>
      subscribeToBadgeProgress(context.firebase.firestore, uid, listener),
    onValue: applyProgress,
    onStatus: (status) => store.setState({ status }),
  });
  return store;
}
