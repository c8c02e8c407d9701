import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  MIN_TARGET_SIZE,
  createStyles,
  useAppTheme,
  type ColorName,
  type HapticIntent,
  type IconName,
} from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'accentContainer', text: 'accent' },
  text: { fill: null, text: 'accent' },
  muted: { fill: null, text: 'textMuted' },
  destructive: { fill: 'statusError', text: 'onStatus' },
  destructiveSecondary: { fill: 'statusErrorContainer', text: 'statusError' },
  onHero: { fill: 'heroOverlay', text: 'onHero' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  haptic?: HapticIntent | null;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isFloating = false,
  haptic = 'action',
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { fill, text } = VARIANTS[variant];
  const textColor = isDisabled ? 'textSubtle' : text;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      haptic={haptic}
      style={[
        styles.button,
        fill === null
          ? styles.unfilled
          : { backgroundColor: colors[isDisabled ? 'surfaceMuted' : fill] },
        isCompact && styles.compact,
        isFloating && styles.floating,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={textColor} isInline />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'headline'}
        color={textColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  button: {
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  unfilled: { minHeight: MIN_TARGET_SIZE },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
  floating: { boxShadow: shadows.floating },
  label: { flexShrink: 1 },
}));
