import { useAppStore } from '../../store/hooks';
import { isEntryOverdue } from '../../store/outbox/outboxEntry';

/**
 * Returns `pending` while any of the selected entries is going to be sent, `overdue` once none is,
 * and `null` without an entry. `reportId` selects one entry; the default is all.
 */
export function useOutboxStatus(reportId?: string): 'pending' | 'overdue' | null {
  const entries = useAppStore('outbox', (state) => state.entries).filter(
    (entry) => reportId === undefined || entry.reportId === reportId,
  );
  return useAppStore('clock', ({ readClocks }) => {
    if (entries.length === 0) {
      return null;
    }
    return entries.every((entry) => isEntryOverdue(entry, readClocks())) ? 'overdue' : 'pending';
  });
}
