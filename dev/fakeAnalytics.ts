import {
  getUsageCounterKey,
  mergeUsageCounts,
  type UsageCounts,
  type UsageEvent,
} from '@gleisfunk/domain';
import type { Analytics } from '@gleisfunk/mobile-app/src/ports';

export interface FakeAnalytics extends Analytics {
  /** Every event that passed the consent gate, in order. A withdrawal removes none. */
  events: UsageEvent[];
  /** Returns the number of `events` by counter key, such as `tripEnded:manual`. */
  getCounts(): UsageCounts;
}

/** Counts events. With `target`, it also forwards every call to that adapter. */
export function createFakeAnalytics(target?: Analytics): FakeAnalytics {
  const events: UsageEvent[] = [];
  return {
    events,
    getCounts: () => mergeUsageCounts(events.map((event) => ({ [getUsageCounterKey(event)]: 1 }))),
    record(event) {
      events.push(event);
      target?.record(event);
    },
    restorePendingCounts: async () => target?.restorePendingCounts(),
    start: (settings) => target?.start(settings),
    stop: () => target?.stop(),
    erasePendingCounts: async () => target?.erasePendingCounts(),
    subscribe: (listener) => target?.subscribe(listener) ?? (() => undefined),
  };
}
