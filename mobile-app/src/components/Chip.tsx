import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, createStyles, type IconName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLayerColor } from './useLayerColor';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  icon,
  isDisabled = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const layerColor = useLayerColor();
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...pressableProps}
      disabled={isDisabled}
      style={[
        styles.chip,
        isSelected ? styles.selected : { backgroundColor: layerColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} isInline />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.inverse },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, fontSize: 14 },
}));
