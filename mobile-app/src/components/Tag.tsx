import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useAppTheme, type ColorName, type IconName, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLayerColor } from './useLayerColor';

interface TagProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  tone?: Tone;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  icon,
  iconColor,
  tone,
  isLarge = false,
  style,
}: TagProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const layerColor = useLayerColor();
  const untintedColor: ColorName = isLarge ? 'text' : 'textMuted';
  const { color, containerColor } = tone
    ? tones[tone]
    : { color: untintedColor, containerColor: layerColor };

  return (
    <View style={[styles.tag, isLarge && styles.large, { backgroundColor: containerColor }, style]}>
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={iconColor ?? color} isInline />}
      <AppText variant="label" color={color} style={isLarge ? styles.largeLabel : styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  large: { paddingHorizontal: 14, paddingVertical: 8 },
  label: { flexShrink: 1, fontSize: 12 },
  largeLabel: { flexShrink: 1, fontSize: 14 },
}));
