import type { UsageCounts, UsageEvent } from '@gleisfunk/domain';

import type { Unsubscribe } from './Unsubscribe';

export interface AnalyticsSettings {
  /** The version of the consent text that the rider accepted. */
  consentVersion: number;
  /** Returns the city's calendar day, `YYYY-MM-DD`: the only time that a count has. */
  getToday(): string;
}

/** Only the consent gate in the usage store calls this port. */
export interface Analytics {
  /** Loads the counts that an earlier run of the app has not sent. It precedes `start`. */
  restorePendingCounts(): Promise<void>;
  /** Enables `record` and sending. */
  start(settings: AnalyticsSettings): void;
  record(event: UsageEvent): void;
  /** Ends sending at once, retries included. The pending counts stay. */
  stop(): void;
  /** Deletes the pending counts from memory at once, and then from storage. */
  erasePendingCounts(): Promise<void>;
  /** Calls `listener` with the pending counts of all days whenever they change. */
  subscribe(listener: (pendingCounts: UsageCounts) => void): Unsubscribe;
}
