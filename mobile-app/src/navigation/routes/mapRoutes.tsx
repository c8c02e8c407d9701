import type { Coordinates } from '@gleisfunk/timetable';

import { LineScreen } from '../../screens/line/LineScreen';
import { PickReportLocationScreen } from '../../screens/map/PickReportLocationScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { InspectionHistoryScreen } from '../../screens/station/InspectionHistoryScreen';
import { StationScreen } from '../../screens/station/StationScreen';
import { Stack } from '../Stack';

export type MapParamList = {
  Station: { stationId: string };
  Line: { lineId: string };
  Search: undefined;
  InspectionHistory: { stationId: string };
  /** The point picker starts at `center`, or else at the center of the map. */
  PickReportLocation: { mode: 'start' | 'change'; center?: Coordinates };
};

export const mapRoutes = (
  <Stack.Group>
    <Stack.Screen name="Station" component={StationScreen} />
    <Stack.Screen name="Line" component={LineScreen} />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="InspectionHistory" component={InspectionHistoryScreen} />
    <Stack.Screen
      name="PickReportLocation"
      component={PickReportLocationScreen}
      // From iOS 26 on, the back gesture would otherwise compete with panning the map.
      options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
