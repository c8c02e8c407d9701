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
        <AppText variant="callout" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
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
  label: { flex: 1 },
  detail: { maxWidth: '40%', textAlign: 'right' },
  ratio: { minWidth: 44, textAlign: 'right' },
});
