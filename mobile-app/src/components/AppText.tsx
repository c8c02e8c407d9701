import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  TEXT_STYLES,
  getMaxFontScale,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Defaults to true for a number. Not for sentences: it also widens Inter's hyphen. */
  hasTabularFigures?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  children,
  hasTabularFigures = typeof children === 'number',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        hasTabularFigures && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
