import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_STYLES, getMaxFontScale, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
