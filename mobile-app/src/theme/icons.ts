import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReportType } from '@gleisfunk/domain';

export type IconName = keyof typeof Ionicons.glyphMap;

export const REPORT_TYPE_ICONS: Record<ReportType, IconName> = {
  disruption: 'warning',
  delay: 'time',
  crowding: 'people',
  inspection: 'ticket',
};
