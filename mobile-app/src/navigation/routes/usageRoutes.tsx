import { UsageStatisticsScreen } from '../../screens/usage/UsageStatisticsScreen';
import { UsageCatalogScreen } from '../../screens/usage/UsageCatalogScreen';
import { UsageDashboardScreen } from '../../screens/usage/UsageDashboardScreen';
import { Stack } from '../Stack';

export type UsageParamList = {
  UsageStatistics: undefined;
  UsageCatalog: undefined;
  UsageDashboard: undefined;
};

export const usageRoutes = (
  <Stack.Group>
    <Stack.Screen name="UsageStatistics" component={UsageStatisticsScreen} />
    <Stack.Screen name="UsageCatalog" component={UsageCatalogScreen} />
  </Stack.Group>
);

export const dashboardRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="UsageDashboard"
      component={UsageDashboardScreen}
      // From iOS 26 on, a drag to the right across a chart would otherwise close the screen.
      options={{ fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
