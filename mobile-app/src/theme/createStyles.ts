import { getOrCreateValue } from '@gleisfunk/timetable';
import { StyleSheet } from 'react-native';

import type { Theme } from './themes';
import { useAppTheme } from './useAppTheme';

/** Returns a hook that calls `buildStyles` once per theme and shares the result. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    return getOrCreateValue(stylesByTheme, theme, () => StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
