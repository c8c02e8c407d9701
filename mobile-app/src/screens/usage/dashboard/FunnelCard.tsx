import type { UsageRate } from '@gleisfunk/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTranslation } from '../../../i18n/useTranslation';
import { useHasLargeText, useAppTheme, withOpacity, type ColorName } from '../../../theme';
import { FigureRow } from './FigureRow';
import { useFigureFormat } from './useFigureFormat';

interface FunnelCardProps {
  title: string;
  steps: readonly { label: string; rate: UsageRate }[];
  color: ColorName;
  /** Shown below the funnel. */
  children: ReactNode;
}

/** With large text the steps are rows, because a column is too narrow for its label. */
export function FunnelCard({ title, steps, color, children }: FunnelCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { formatCount } = useFigureFormat();

  return (
    <Card>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {hasLargeText ? (
        steps.map(({ label, rate: { count, ratio } }) => (
          <FigureRow key={label} label={label} detail={formatCount(count)} ratio={ratio} hasBar />
        ))
      ) : (
        <FunnelColumns steps={steps} color={color} />
      )}
      {children}
    </Card>
  );
}

function FunnelColumns({ steps, color }: Pick<FunnelCardProps, 'steps' | 'color'>): ReactElement {
  const { t } = useTranslation();
  const fillColor = useAppTheme().colors[color];
  const { formatCount, formatRatio } = useFigureFormat();

  return (
    <View style={styles.steps}>
      {steps.map(({ label, rate: { count, ratio } }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatCount(count)}, ${ratio === null ? t('dashboard.noRatio') : formatRatio(ratio)}`}
          style={styles.step}
        >
          <View style={[styles.track, { backgroundColor: withOpacity(fillColor, 0.12) }]}>
            <View style={{ height: `${(ratio ?? 0) * 100}%`, backgroundColor: fillColor }} />
          </View>
          <AppText variant="title" maxFontSizeMultiplier={1.3}>
            {formatRatio(ratio)}
          </AppText>
          <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {formatCount(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, marginBottom: 4 },
  step: { flex: 1 },
  track: {
    height: 96,
    marginBottom: 6,
    justifyContent: 'flex-end',
    borderRadius: 10,
    overflow: 'hidden',
  },
});
