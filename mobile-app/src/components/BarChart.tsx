import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { MIN_TARGET_SIZE, useAppTheme, withOpacity, type ColorName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_BAR_HEIGHT = 4;
const MAX_WIDE_BAR_COUNT = 12;
const AXIS_LABEL_WIDTH = 64;

export interface Bar {
  /** Names the bar in the table of values. Unique within a chart. */
  label: string;
  value: number;
  /** Drawn below the bar. */
  axisLabel?: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The text equivalent that a screen reader speaks in place of the bars. */
  summary: string;
  color?: ColorName;
  height?: number;
}

export function BarChart({
  bars,
  summary,
  color = 'accent',
  height = 128,
}: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isTableVisible, setIsTableVisible] = useState(false);
  // The lower bound of 1 keeps a chart of zeros flat and without a peak.
  const peakValue = Math.max(1, ...bars.map((bar) => bar.value));
  const gap = bars.length > MAX_WIDE_BAR_COUNT ? 3 : 8;
  const mutedColor = withOpacity(colors[color], 0.36);

  return (
    <View>
      <View accessible role="img" aria-label={summary} style={[styles.chart, { gap }]}>
        {bars.map(({ label, value, axisLabel }) => (
          <View key={label} style={styles.column}>
            <View style={[styles.barSlot, { height }]}>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (value / peakValue) * height),
                    backgroundColor: value === peakValue ? colors[color] : mutedColor,
                  },
                ]}
              />
            </View>
            {axisLabel !== undefined && (
              <AppText
                variant="caption"
                color="textSubtle"
                isCentered
                maxFontSizeMultiplier={1.2}
                style={styles.axisLabel}
              >
                {axisLabel}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <AppPressable
        aria-expanded={isTableVisible}
        onPress={() => setIsTableVisible(!isTableVisible)}
        style={styles.tableToggle}
      >
        <AppText variant="label" color="textMuted">
          {t(isTableVisible ? 'common.hideValues' : 'common.showValues')}
        </AppText>
        <Icon name={isTableVisible ? 'chevron-up' : 'chevron-down'} size={14} color="textMuted" />
      </AppPressable>
      {isTableVisible &&
        bars.map(({ label, value }) => (
          <View key={label} accessible style={styles.tableRow}>
            <AppText variant="callout" color="textMuted" style={styles.tableLabel}>
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: 6 },
  barSlot: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  bar: { borderRadius: 5 },
  axisLabel: { width: AXIS_LABEL_WIDTH, maxWidth: AXIS_LABEL_WIDTH },
  tableToggle: {
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  tableRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 8 },
  tableLabel: { flex: 1 },
});
