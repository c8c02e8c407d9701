import { getStop, type TripLeg } from '@gleisfunk/domain';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { formatDirection } from '../../i18n/formatTransit';
import { useTranslation } from '../../i18n/useTranslation';
import { LegBadge } from './LegBadge';

interface LegRowProps {
  leg: TripLeg;
  /** Default: the boarding station. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function LegRow({ leg, subtitle, ...rowProps }: LegRowProps): ReactElement {
  const { t } = useTranslation();
  const station = getStop(leg, leg.boardingIndex).name;
  return (
    <ListRow
      {...rowProps}
      leading={<LegBadge leg={leg} size="large" />}
      title={formatDirection(leg.directionLabel, t)}
      subtitle={subtitle ?? t('trip.fromStation', { station })}
    />
  );
}
