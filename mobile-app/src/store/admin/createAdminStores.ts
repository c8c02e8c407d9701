import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import {
  createUsageDashboardStore,
  type UsageDashboardStore,
} from '../usage/createUsageDashboardStore';
import { createModerationStore, type ModerationStore } from './createModerationStore';
import { createNoticesStore, type NoticesStore } from './createNoticesStore';
import { createReviewQueueStore, type ReviewQueueStore } from './createReviewQueueStore';

export interface AdminStores {
  moderation: ModerationStore;
  notices: NoticesStore;
  reviewQueue: ReviewQueueStore;
  usageDashboard: UsageDashboardStore;
}

export async function createAdminStores(
  context: StoreContext,
  sources: CoreStores,
): Promise<AdminStores> {
  return {
    moderation: createModerationStore(context, sources),
    notices: await createNoticesStore(context, sources),
    reviewQueue: createReviewQueueStore(context, sources),
    usageDashboard: createUsageDashboardStore(context, sources),
  };
}
