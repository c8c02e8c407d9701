import type { ReportType } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { REPORT_TYPE_ICONS, createStyles, useAppTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type CountBadgeVariant = 'tinted' | 'solid' | 'onHero';

interface CountBadgeProps {
  count: number;
  type?: ReportType;
  variant?: CountBadgeVariant;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  type,
  variant = 'tinted',
  'aria-label': label,
  style,
}: CountBadgeProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  const tone = type ?? 'accent';
  const variantColors: Record<CountBadgeVariant, { color: ColorName; containerColor: string }> = {
    tinted: tones[tone],
    solid: { color: 'onStatus', containerColor: colors[tone] },
    onHero: { color: 'onHero', containerColor: colors.heroOverlay },
  };
  const { color, containerColor } = variantColors[variant];

  return (
    <View
      accessible={label !== undefined}
      aria-label={label}
      style={[
        styles.badge,
        variant === 'solid' && styles.ring,
        { backgroundColor: containerColor },
        style,
      ]}
    >
      {type && <Icon name={REPORT_TYPE_ICONS[type]} size={15} color={color} />}
      <AppText variant="headline" color={color} maxFontSizeMultiplier={1.4} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  ring: { paddingHorizontal: 8, borderWidth: 2, borderColor: colors.surface },
  count: { fontSize: 15 },
}));
