import type { UsageScreen } from '@gleisfunk/domain';
import { useRef } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import type { StackParamList, TabParamList } from '../../navigation/routeParams';
import { useStores } from '../../store/hooks';

type RouteName = Exclude<keyof StackParamList, 'Tabs'> | keyof TabParamList;

/** Only a route's name is read. Its params, which can name a station or a line, never are. */
const SCREENS_BY_ROUTE_NAME: Partial<Record<string, UsageScreen>> = {
  Onboarding: 'onboarding',
  Map: 'map',
  Search: 'search',
  Station: 'station',
  Line: 'line',
  InspectionHistory: 'inspectionHistory',
  PickReportLocation: 'pickReportLocation',
  NewReport: 'newReport',
  ReportDetail: 'reportDetail',
  StartTrip: 'startTrip',
  Trip: 'trip',
  ChangeLine: 'changeLine',
  Saved: 'saved',
  RecentAlerts: 'recentAlerts',
  Badges: 'badges',
  Account: 'account',
  SignIn: 'signIn',
  EventNotice: 'eventNotice',
  Settings: 'settings',
  NotificationSettings: 'notificationSettings',
  UsageStatistics: 'usageStatistics',
  UsageCatalog: 'usageCatalog',
  About: 'about',
  Privacy: 'about',
  Licenses: 'about',
  License: 'about',
  Admin: 'admin',
  NoticeEditor: 'admin',
  NoticeStationSearch: 'admin',
  UsageDashboard: 'admin',
} satisfies Record<RouteName, UsageScreen>;

/** Returns a listener for navigation state changes that counts each newly focused screen. */
export function useScreenViewTracking(): () => void {
  const { usage } = useStores();
  const focusedRouteKey = useRef<string>(undefined);

  return () => {
    const route = navigationRef.getCurrentRoute();
    const screen = route && SCREENS_BY_ROUTE_NAME[route.name];
    if (screen !== undefined && route?.key !== focusedRouteKey.current) {
      usage.getState().track({ name: 'screenViewed', screen });
    }
    focusedRouteKey.current = route?.key;
  };
}
