import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  TEXT_STYLES,
  getMaxFontScale,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

/** A slash before a capital letter, as in the station name "Kantstr./Leibnizstr.". */
const NAME_SEPARATOR_PATTERN = /\/(?=[A-ZÄÖÜ])/g;
const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a compound station name wrap after its slash instead of inside a word. */
function addLineBreakOpportunities(text: string): string {
  return text.replace(NAME_SEPARATOR_PATTERN, `/${ZERO_WIDTH_SPACE}`);
}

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
  // Selectable text must be copied as it was written.
  const shouldAddLineBreaks = typeof children === 'string' && !textProps.selectable;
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
      {shouldAddLineBreaks ? addLineBreakOpportunities(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
