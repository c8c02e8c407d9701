import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { useAppTheme, type ColorName, type IconName } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon beside a label: it grows with the system text size. */
  isInline?: boolean;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  isInline = false,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={1.5}
    />
  );
});
