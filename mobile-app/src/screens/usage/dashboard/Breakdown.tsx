import type { UsageBreakdown } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTranslation } from '../../../i18n/useTranslation';
import { createStyles, useAppTheme, withOpacity, type ColorName } from '../../../theme';
import { formatEventValue } from '../formatUsage';
import { FigureRow } from './FigureRow';
import { useFigureFormat } from './useFigureFormat';

/** Each segment has this share of the opacity of the one before. */
const OPACITY_RATIO = 0.6;

interface BreakdownProps {
  title: string;
  breakdown: UsageBreakdown;
  color: ColorName;
}

/** A stacked bar and its legend. A masked entry has no segment. */
export function Breakdown({ title, breakdown, color }: BreakdownProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatCount } = useFigureFormat();
  const segments = breakdown.entries.map((entry, index) => ({
    ...entry,
    backgroundColor: withOpacity(colors[color], OPACITY_RATIO ** index),
  }));
  const shownSegments = segments.filter(({ share }) => share !== null);

  return (
    <View style={styles.breakdown}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      <View aria-hidden style={[styles.bar, shownSegments.length === 0 && styles.emptyBar]}>
        {shownSegments.map(({ value, share, backgroundColor }) => (
          <View key={value} style={{ flexGrow: share ?? 0, backgroundColor }} />
        ))}
      </View>
      {segments.map(({ value, count, share, backgroundColor }) => (
        <FigureRow
          key={value}
          leading={<View style={[styles.swatch, { backgroundColor }]} />}
          label={formatEventValue({ ...breakdown, value }, t)}
          detail={formatCount(count)}
          ratio={share}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  breakdown: { gap: 8 },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radii.full, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.surfaceMuted },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
}));
