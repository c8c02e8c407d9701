import type { ReportType } from '@gleisfunk/domain';
import type { Coordinates } from '@gleisfunk/timetable';

import { NewReportScreen } from '../../screens/report/NewReportScreen';
import { ReportDetailScreen } from '../../screens/report/ReportDetailScreen';
import { Stack } from '../Stack';

/** `point` is already rounded. */
export type ReportLocation = { stationId: string } | { point: Coordinates };

export type ReportParamList = {
  NewReport: {
    source: 'map' | 'station' | 'line' | 'trip';
    location?: ReportLocation;
    type?: ReportType;
    lineId?: string;
    direction?: string;
  };
  ReportDetail: { reportId: string };
};

export const reportRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="NewReport"
      component={NewReportScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen
      name="ReportDetail"
      component={ReportDetailScreen}
      getId={({ params }) => params.reportId}
    />
  </Stack.Group>
);
