import type { ReportType } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { REPORT_TYPE_ICONS } from '../theme';
import { IconTile } from './IconTile';

interface ReportTypeTileProps {
  type: ReportType;
  size?: number;
}

export function ReportTypeTile({ type, size = 48 }: ReportTypeTileProps): ReactElement {
  return <IconTile icon={REPORT_TYPE_ICONS[type]} tone={type} size={size} />;
}
