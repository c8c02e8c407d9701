import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme, type ColorName } from '../../../theme';

/** Keeps the markers at the edges inside the drawing. */
export const PLOT_INSET = 7;

interface AreaPlotProps {
  /** At least two, from 0 to 1. The last one is incomplete, so a dashed line leads to it. */
  values: readonly number[];
  selectedIndex: number | null;
  color: ColorName;
  width: number;
  height: number;
}

export function AreaPlot({
  values,
  selectedIndex,
  color,
  width,
  height,
}: AreaPlotProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const getX = (index: number): number =>
    PLOT_INSET + (index / (values.length - 1)) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number => PLOT_INSET + (1 - value) * (height - 2 * PLOT_INSET);
  const points = values.map((value, index) => `${getX(index)} ${getY(value)}`);
  const lastIndex = values.length - 1;
  const markerIndex = selectedIndex ?? lastIndex;
  const stroke = {
    stroke: colors[color],
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.28} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {[0, 0.5, 1].map((level) => (
        <Line
          key={level}
          x1={0}
          x2={width}
          y1={getY(level)}
          y2={getY(level)}
          stroke={colors.surfaceMuted}
        />
      ))}
      <Path d={`M${points.join('L')}V${getY(0)}H${getX(0)}Z`} fill={`url(#${gradientId})`} />
      <Path d={`M${points.slice(0, -1).join('L')}`} {...stroke} />
      <Path d={`M${points.slice(-2).join('L')}`} {...stroke} strokeDasharray="1 6" />
      {selectedIndex !== null && (
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={getY(1)}
          y2={getY(0)}
          stroke={colors.textSubtle}
        />
      )}
      <Circle
        cx={getX(markerIndex)}
        cy={getY(values[markerIndex] ?? 0)}
        r={4.5}
        {...stroke}
        fill={colors.surface}
      />
    </Svg>
  );
}
