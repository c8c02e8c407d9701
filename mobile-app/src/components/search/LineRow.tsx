import type { Line } from '@gleisfunk/timetable';
import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { BadgeColumn } from '../BadgeColumn';
import { ListRow } from '../ListRow';
import { formatLineRoute } from './formatLineRoute';

interface LineRowProps {
  line: Line;
  trailing?: ReactNode;
  onPress(line: Line): void;
}

export function LineRow({ line, trailing, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const index = useTimetable();
  return (
    <ListRow
      testID={`line-row-${line.id}`}
      leading={<BadgeColumn line={line} />}
      title={formatLineRoute(line, index, t)}
      subtitle={t(`transit.modes.${line.mode}`)}
      trailing={trailing}
      onPress={() => onPress(line)}
    />
  );
}
