import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReportType } from '@gleisfunk/domain';
import type { Mode } from '@gleisfunk/timetable';

export type IconName = keyof typeof Ionicons.glyphMap;

export const REPORT_TYPE_ICONS: Record<ReportType, IconName> = {
  disruption: 'warning',
  delay: 'time',
  crowding: 'people',
  inspection: 'ticket',
};

export const MODE_ICONS: Record<Mode, IconName> = {
  subway: 'subway',
  suburban: 'train',
  tram: 'train',
  regional: 'train',
  ferry: 'boat',
  bus: 'bus',
};
