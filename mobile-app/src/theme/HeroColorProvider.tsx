import { useMemo, type ReactElement, type ReactNode } from 'react';

import { getHeroColors } from './lineColors';
import { ThemeContext, useTheme } from './useTheme';

interface HeroColorProviderProps {
  /** A line color. If omitted, the hero tokens of the theme stay in effect. */
  color?: string;
  children: ReactNode;
}

/** Derives the tokens `hero`, `onHero`, `onHeroMuted` and `heroOverlay` from `color`. */
export function HeroColorProvider({ color, children }: HeroColorProviderProps): ReactElement {
  const theme = useTheme();
  const heroTheme = useMemo(
    () =>
      color === undefined
        ? theme
        : { ...theme, colors: { ...theme.colors, ...getHeroColors(color) } },
    [theme, color],
  );
  return <ThemeContext value={heroTheme}>{children}</ThemeContext>;
}
