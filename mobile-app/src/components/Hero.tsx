import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BRAND_COLORS,
  HeroColorProvider,
  createStyles,
  getHeroColors,
  useAppTheme,
} from '../theme';

const OVERSCROLL_HEIGHT = 1000;

interface HeroProps {
  /** A line color. Defaults to the `hero` token. */
  color?: string;
  children: ReactNode;
}

function useHeroColors(color: string | undefined): { hero: string; onHero: string } {
  const { colors } = useAppTheme();
  return color === undefined ? colors : getHeroColors(color);
}

/** A solid header that extends behind the status bar. */
export function Hero({ color, children }: HeroProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { hero, onHero } = useHeroColors(color);

  return (
    <View style={[styles.hero, { backgroundColor: hero, paddingTop: insets.top + 12 }]}>
      {isFocused && <StatusBar style={onHero === BRAND_COLORS.white ? 'light' : 'dark'} />}
      <View style={[styles.overscroll, { backgroundColor: hero }]} />
      <HeroColorProvider color={color}>{children}</HeroColorProvider>
    </View>
  );
}

/** Keeps the status bar legible after a `Hero` has scrolled out of view. */
export function HeroStatusBarFill({ color }: Pick<HeroProps, 'color'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hero } = useHeroColors(color);
  return <View style={[styles.statusBarFill, { height: insets.top, backgroundColor: hero }]} />;
}

const useStyles = createStyles(({ radii }) => ({
  hero: {
    gap: 12,
    paddingHorizontal: 20,
    paddingBottom: 24,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  statusBarFill: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
