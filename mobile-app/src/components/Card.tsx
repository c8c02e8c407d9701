import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useAppTheme, type ColorName } from '../theme';
import { AppPressable } from './AppPressable';
import { IsInsideCardContext } from './useLayerColor';

interface CardProps {
  onPress?: () => void;
  outlineColor?: ColorName;
  /** Removes the padding, for `ListRow` and `SwitchRow` children. */
  isList?: boolean;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  outlineColor,
  isList = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    isList ? styles.list : styles.padded,
    outlineColor && [styles.outlined, { outlineColor: colors[outlineColor] }],
    style,
  ];

  return (
    <IsInsideCardContext value>
      {onPress ? (
        <AppPressable {...viewProps} onPress={onPress} style={cardStyle}>
          {children}
        </AppPressable>
      ) : (
        <View {...viewProps} style={cardStyle}>
          {children}
        </View>
      )}
    </IsInsideCardContext>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  padded: { padding: 16, gap: 12 },
  // Unlike a border, an outline does not change the layout.
  outlined: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  list: { paddingVertical: 4 },
}));
