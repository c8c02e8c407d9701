import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '../theme';

/** Strokes in a view box of 56 × 56. */
const TIER_PATHS = {
  anchor:
    'M25 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0M28 20v21M22.5 25h11M17 32c1 6 5.5 9 11 9s10-3 11-9M15.5 35l1.5-3 3 1.5M40.5 35L39 32l-3 1.5',
  buoy: 'M25.5 16.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M26.5 19L22 35M29.5 19L34 35M24.5 27h7M19.5 35h17M15 41q3.25-3.5 6.5 0t6.5 0 6.5 0 6.5 0',
  harbor_crane: 'M21 41V16l20 6H16M16 41h11M36 22v6M32 28h8v6h-8z',
  landmark_hall:
    'M16 40V24q5 1 7.5-5 3 5.5 8 3.5Q37 22 40 16v24zM16 31h24M22 40v-4M28 40v-4M34 40v-4',
};

interface TierMedalProps {
  tier: keyof typeof TIER_PATHS;
  isEarned: boolean;
  size?: number;
}

export function TierMedal({ tier, isEarned, size = 56 }: TierMedalProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Circle cx={28} cy={28} r={28} fill={isEarned ? colors.highlight : colors.surfaceMuted} />
        <Path
          d={TIER_PATHS[tier]}
          fill="none"
          stroke={isEarned ? colors.onHighlight : colors.textSubtle}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
