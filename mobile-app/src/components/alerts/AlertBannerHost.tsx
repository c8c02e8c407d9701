import { useEffect, type ReactElement } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { openTripTab } from '../../navigation/openTripTab';
import type { NotificationTarget } from '../../ports';
import { useAppStore } from '../../store/hooks';
import { AlertBannerView } from './AlertBannerView';

function navigateToTarget(target: NotificationTarget): void {
  if (target.kind === 'report') {
    navigationRef.navigate('ReportDetail', { reportId: target.reportId });
  } else if (target.kind === 'recentAlerts') {
    navigationRef.navigate('RecentAlerts');
  } else {
    openTripTab();
  }
}

/** Shows the in-app alert and opens what a tap requests. Mount it once the navigator is ready. */
export function AlertBannerHost(): ReactElement | null {
  const banner = useAppStore('alerts', (state) => state.banner);
  const pendingTarget = useAppStore('alerts', (state) => state.pendingTarget);
  const clearPendingTarget = useAppStore('alerts', (state) => state.clearPendingTarget);

  useEffect(() => {
    if (pendingTarget !== null) {
      clearPendingTarget();
      navigateToTarget(pendingTarget);
    }
  }, [pendingTarget, clearPendingTarget]);

  return banner && <AlertBannerView key={banner.id} banner={banner} />;
}
