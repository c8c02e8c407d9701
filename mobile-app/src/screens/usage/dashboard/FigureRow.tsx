import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { useTranslation } from '../../../i18n/useTranslation';
import { useFigureFormat } from './useFigureFormat';

interface FigureRowProps {
  label: string;
  /** The formatted count. */
  detail: string;
  ratio: number | null;
  leading?: ReactNode;
  /** Draws `ratio` below the text. */
  hasBar?: boolean;
}

export function FigureRow({ label, detail, ratio, leading, hasBar }: FigureRowProps): ReactElement {
  const { t } = useTranslation();
  const formattedRatio = useFigureFormat().formatRatio(ratio);
  const spokenRatio = ratio === null ? t('dashboard.noRatio') : formattedRatio;

  return (
    <View accessible aria-label={`${label}: ${detail}, ${spokenRatio}`} style={styles.row}>
      <View style={styles.text}>
        {leading}
        <View style={styles.description}>
          <AppText variant="callout" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
        <AppText variant="bodyStrong" style={styles.ratio}>
          {formattedRatio}
        </AppText>
      </View>
      {hasBar && <ProgressBar progress={ratio ?? 0} height={6} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 5 },
  text: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // The detail moves below the label when both do not fit.
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  label: { flexShrink: 1 },
  ratio: { minWidth: 44, textAlign: 'right' },
});
