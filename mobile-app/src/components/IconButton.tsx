import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  MIN_TARGET_SIZE,
  createStyles,
  useAppTheme,
  type ColorName,
  type IconName,
} from '../theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'plain' | 'floating' | 'onHero';
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'onHero' ? 'onHero' : 'text',
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  plain: {},
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  onHero: { backgroundColor: colors.heroOverlay },
  disabled: { opacity: 0.4 },
}));
