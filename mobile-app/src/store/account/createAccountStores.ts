import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from '../trip/createTripStores';
import { createAccountStore, type AccountStore } from './createAccountStore';
import { createBadgesStore, type BadgesStore } from './createBadgesStore';
import { createFollowsStore, type FollowsStore } from './createFollowsStore';
import { createPushStore, type PushStore } from './createPushStore';
import { createWeeklyRankingStore, type WeeklyRankingStore } from './createWeeklyRankingStore';
import { watchReplacedUser } from './replaceAnonymousUser';
import { watchFollowAlerts } from './watchFollowAlerts';

export interface AccountStores {
  account: AccountStore;
  badges: BadgesStore;
  follows: FollowsStore;
  push: PushStore;
  weeklyRanking: WeeklyRankingStore;
}

export async function createAccountStores(
  context: StoreContext,
  sources: CoreStores & TripStores,
): Promise<AccountStores> {
  const push = await createPushStore(context, sources);
  const follows = await createFollowsStore(context, sources);
  watchFollowAlerts(context, { ...sources, follows });
  watchReplacedUser(context, sources.session);
  return {
    account: createAccountStore(context, { ...sources, push }),
    badges: await createBadgesStore(context, sources),
    follows,
    push,
    weeklyRanking: createWeeklyRankingStore(context, sources),
  };
}
