import type { UsageEvent } from '@gleisfunk/domain';

/** Only the consent gate in the usage store calls this port. */
export interface Analytics {
  record(event: UsageEvent): void;
}
