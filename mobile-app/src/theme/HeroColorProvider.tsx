import { useMemo, type ReactElement, type ReactNode } from 'react';

import { getHeroColors } from './lineColors';
import { AppThemeContext, useAppTheme } from './useAppTheme';

interface HeroColorProviderProps {
  /** A line color. If omitted, the hero tokens of the theme stay in effect. */
  color?: string;
  children: ReactNode;
}

/** Derives the tokens `hero`, `onHero`, `onHeroMuted` and `heroOverlay` from `color`. */
export function HeroColorProvider({ color, children }: HeroColorProviderProps): ReactElement {
  const theme = useAppTheme();
  const heroTheme = useMemo(
    () =>
      color === undefined
        ? theme
        : { ...theme, colors: { ...theme.colors, ...getHeroColors(color) } },
    [theme, color],
  );
  return <AppThemeContext value={heroTheme}>{children}</AppThemeContext>;
}
