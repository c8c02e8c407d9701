import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from './typography';
import { useAppTheme } from './useAppTheme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.surfaceMuted,
        notification: colors.statusError,
      },
      fonts: {
        regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
        medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
        bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
        heavy: { fontFamily: FONT_FAMILIES.extraBold, fontWeight: 'normal' },
      },
    }),
    [isDark, colors],
  );
}
