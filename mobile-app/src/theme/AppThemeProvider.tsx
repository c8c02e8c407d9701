import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { runInBackground } from '../services/logError';
import { DARK_THEME, LIGHT_THEME } from './themes';
import { AppThemeContext } from './useAppTheme';

interface AppThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const deviceColorScheme = useColorScheme();
  const scheme = appearance === 'system' ? deviceColorScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The keyboard, the native map and system dialogs read the scheme from the platform.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // The root view is visible during screen transitions.
  useEffect(() => {
    runInBackground(
      'Setting the root background',
      setBackgroundColorAsync(theme.colors.background),
    );
  }, [theme]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </AppThemeContext>
  );
}
