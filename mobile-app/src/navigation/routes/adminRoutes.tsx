import { AdminScreen } from '../../screens/admin/AdminScreen';
import { NoticeEditorScreen } from '../../screens/admin/NoticeEditorScreen';
import { NoticeStationSearchScreen } from '../../screens/admin/NoticeStationSearchScreen';
import { Stack } from '../Stack';

export type AdminParamList = {
  Admin: undefined;
  /** Without `noticeId`, a new notice. `stationIds` is set once the selection has been changed. */
  NoticeEditor: { noticeId?: string; stationIds?: string[] };
  NoticeStationSearch: { stationIds: string[] };
};

export const adminRoutes = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
    <Stack.Screen name="NoticeStationSearch" component={NoticeStationSearchScreen} />
  </Stack.Group>
);
