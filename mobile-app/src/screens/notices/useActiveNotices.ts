import { selectActiveNotices, type EventNotice } from '@gleisfunk/domain';
import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../store/hooks';

/** Re-renders when a notice starts or ends, not on every clock tick. */
export function useActiveNotices(stationIds?: readonly string[]): EventNotice[] {
  const notices = useAppStore('notices', (state) => state.notices);
  return useAppStore(
    'clock',
    useShallow(({ now }) => selectActiveNotices(notices, now, stationIds)),
  );
}
