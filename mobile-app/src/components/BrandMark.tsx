import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '../theme/brandMark';

export function BrandMark({ size = 52 }: { size?: number }): ReactElement {
  const { viewBoxSize, cornerRadius, backgroundColor, strokeWidth, strokes } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Rect width={viewBoxSize} height={viewBoxSize} rx={cornerRadius} fill={backgroundColor} />
        {strokes.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
