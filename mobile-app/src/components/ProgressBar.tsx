import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useAppTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  /** Clamped to 0..1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
  /** If omitted, screen readers skip the bar. */
  'aria-label'?: string;
}

export function ProgressBar({
  progress,
  color = 'accent',
  trackColor = 'surfaceMuted',
  height = 8,
  'aria-label': label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const isLabeled = label !== undefined;

  return (
    <View
      role="progressbar"
      accessible={isLabeled}
      aria-hidden={!isLabeled}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[styles.track, { width: `${percentage}%`, height, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  track: { borderRadius: radii.full, overflow: 'hidden' },
}));
