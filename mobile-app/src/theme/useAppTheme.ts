import { createContext, useContext } from 'react';

import { LIGHT_THEME, type Theme } from './themes';

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}
