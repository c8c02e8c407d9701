import { createContext, useContext } from 'react';

import { useAppTheme } from '../theme';

export const IsInsideCardContext = createContext(false);

/** Returns the fill that sets a chip, tag or field apart from the layer below it. */
export function useLayerColor(): string {
  const { colors, isDark } = useAppTheme();
  const isInsideCard = useContext(IsInsideCardContext);
  if (!isInsideCard) {
    return colors.surface;
  }
  return isDark ? colors.surfaceMuted : colors.background;
}
