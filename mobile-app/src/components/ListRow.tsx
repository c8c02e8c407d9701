import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, useHasLargeText, type IconName, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  role?: Role;
  'aria-label'?: string;
  'aria-checked'?: boolean;
  accessibilityHint?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  /** Shown below the title and the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'neutral',
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  style,
  children,
  ...viewProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, isDisabled && styles.disabled, style];
  const content = (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'statusError' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {value !== undefined && (
        <AppText color="textMuted" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSubtle" />)}
    </>
  );

  return onPress ? (
    <AppPressable {...viewProps} disabled={isDisabled} onPress={onPress} style={rowStyle}>
      {content}
    </AppPressable>
  ) : (
    <View {...viewProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
