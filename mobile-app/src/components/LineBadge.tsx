import type { Line, Mode } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLineName } from '../i18n/formatTransit';
import { useTranslation } from '../i18n/useTranslation';
import { FONT_FAMILIES, getLineColors } from '../theme';
import { AppText } from './AppText';

const SIZES = {
  small: { height: 22, minWidth: 30, paddingHorizontal: 6, fontSize: 13 },
  large: { height: 34, minWidth: 42, paddingHorizontal: 8, fontSize: 17 },
};

/** Corner radii as fractions of the height, clockwise from the top left. */
const CORNER_RATIOS: Record<Mode, [number, number, number, number]> = {
  subway: [0.22, 0.22, 0.22, 0.22],
  suburban: [1, 1, 1, 1],
  tram: [0.06, 0.06, 0.06, 0.06],
  regional: [0.06, 0.5, 0.5, 0.06],
  ferry: [0.1, 0.1, 0.55, 0.55],
  bus: [0.45, 0.14, 0.45, 0.14],
};

interface LineBadgeProps {
  line: Pick<Line, 'mode' | 'shortName' | 'color'>;
  size?: keyof typeof SIZES;
  /** Swaps the fill and the text color, for use on a hero in the line's color. */
  isInverted?: boolean;
}

export function LineBadge({
  line,
  size = 'small',
  isInverted = false,
}: LineBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = getLineColors(line.color);
  const { height, minWidth, paddingHorizontal, fontSize } = SIZES[size];
  const [topLeft, topRight, bottomRight, bottomLeft] = CORNER_RATIOS[line.mode];

  return (
    <View
      accessible
      role="img"
      aria-label={formatLineName(line, t)}
      style={[
        styles.badge,
        {
          minHeight: height,
          minWidth,
          paddingHorizontal,
          backgroundColor: isInverted ? text : fill,
          borderTopLeftRadius: topLeft * height,
          borderTopRightRadius: topRight * height,
          borderBottomRightRadius: bottomRight * height,
          borderBottomLeftRadius: bottomLeft * height,
        },
      ]}
    >
      <AppText
        maxFontSizeMultiplier={1.5}
        style={[styles.name, { fontSize, color: isInverted ? fill : text }]}
      >
        {line.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  name: { fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -0.2 },
});
