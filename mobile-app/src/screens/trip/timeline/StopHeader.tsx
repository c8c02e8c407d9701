import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { MIN_TARGET_SIZE, useHasLargeText, type ColorName, type TextVariant } from '../../../theme';

interface StopHeaderProps {
  title: string;
  time: string | null;
  variant?: TextVariant;
  color?: ColorName;
  /** Follows the title. */
  children?: ReactNode;
}

/** The first line of a stop beside a `Track`. With large text, the time wraps below the title. */
export function StopHeader(props: StopHeaderProps): ReactElement {
  const { title, time, variant = 'bodyStrong', color, children } = props;
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, hasLargeText && styles.wrapping]}>
      <AppText variant={variant} color={color} style={styles.title}>
        {title}
      </AppText>
      {children}
      {time !== null && (
        <AppText variant="callout" color="textSubtle" style={styles.time}>
          {time}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 12,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
});
