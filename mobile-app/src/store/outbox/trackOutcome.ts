import type { UsageStore } from '../usage/createUsageStore';
import type { DeliveryOutcome, OutboxEntry } from './outboxEntry';

export function trackOutcome(
  usage: UsageStore,
  entry: OutboxEntry,
  { outcome, isDelayed }: { outcome: DeliveryOutcome; isDelayed: boolean },
): void {
  const { track } = usage.getState();
  if (outcome === 'sent') {
    const delivery = isDelayed ? 'delayed' : 'immediate';
    track({ name: 'outboxEntrySent', entry: entry.kind, delivery });
    return;
  }
  track({ name: 'outboxEntryDropped', entry: entry.kind });
  if (entry.kind === 'report') {
    const reason = outcome === 'rateLimited' || outcome === 'tooOld' ? outcome : 'rejected';
    track({ name: 'reportRefused', reason });
  }
}
