import type { UsageSeries } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ColorName } from '../../../theme';
import { AreaPlot, PLOT_INSET } from './AreaPlot';
import { getAxisMaximum } from './getAxisMaximum';
import { useFigureFormat } from './useFigureFormat';

interface DailyChartProps {
  label: string;
  days: UsageSeries['days'];
  color: ColorName;
  height: number;
  /** The day at the touch position. */
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

/** A masked day lies on the baseline. A screen reader speaks every day with its count. */
export function DailyChart({
  label,
  days,
  color,
  height,
  selectedIndex,
  onSelect,
}: DailyChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDay } = useFigureFormat();
  const [width, setWidth] = useState(0);
  const counts = days.map(({ count }) => count ?? 0);
  const axisMaximum = getAxisMaximum(Math.max(...counts));
  const hasMaskedDay = days.some(({ count }) => count === null);
  const dayLabels = days.map(({ day }, index) =>
    index === days.length - 1 ? t('dashboard.today') : formatDay(day),
  );
  const spokenDays = days.map(({ count }, index) => `${dayLabels[index]}: ${formatCount(count)}`);

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    const position = (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET);
    onSelect(Math.round(Math.min(Math.max(position, 0), 1) * (days.length - 1)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${spokenDays.join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.plotColumn}>
        <View
          testID="daily-chart-plot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          onResponderRelease={() => onSelect(null)}
          onResponderTerminate={() => onSelect(null)}
          style={{ height }}
        >
          {width > 0 && (
            <View style={styles.plot}>
              <AreaPlot
                values={counts.map((count) => count / axisMaximum)}
                {...{ selectedIndex, color, width, height }}
              />
            </View>
          )}
        </View>
        <View style={styles.dayAxis}>
          {[0, Math.floor(days.length / 2), days.length - 1].map((index) => (
            <AxisLabel key={index} text={dayLabels[index]} />
          ))}
        </View>
      </View>
      <View style={[styles.countAxis, { height }]}>
        {[axisMaximum, axisMaximum / 2, hasMaskedDay ? null : 0].map((count) => (
          <AxisLabel key={count ?? 0} text={formatCount(count)} />
        ))}
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <AppText variant="micro" color="textSubtle" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  plotColumn: { flex: 1, gap: 2 },
  // Touches must hit the parent, because `locationX` is relative to the view that was hit.
  plot: { position: 'absolute', pointerEvents: 'none' },
  dayAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  countAxis: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
