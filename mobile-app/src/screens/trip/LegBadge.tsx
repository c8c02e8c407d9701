import type { TripLeg } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { LineBadge } from '../../components/LineBadge';

interface LegBadgeProps {
  leg: TripLeg;
  size?: 'small' | 'large';
  isInverted?: boolean;
}

/** A replacement bus keeps the line's name and color, and is drawn and announced as a bus. */
export function LegBadge({ leg, ...badgeProps }: LegBadgeProps): ReactElement {
  const { line, isReplacementBus } = leg;
  return <LineBadge line={isReplacementBus ? { ...line, mode: 'bus' } : line} {...badgeProps} />;
}
