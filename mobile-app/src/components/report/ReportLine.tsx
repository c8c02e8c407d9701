import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportDirection, type ReportLineFields } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { AppText } from '../AppText';
import { LineBadge } from '../LineBadge';

interface ReportLineProps {
  report: ReportLineFields;
  /** Shown if the report names no known line. */
  fallbackText?: string;
}

/** The line's badge with the report's direction, or else with the line's mode. */
export function ReportLine({ report, fallbackText }: ReportLineProps): ReactElement | null {
  const { t } = useTranslation();
  const index = useTimetable();
  const line = report.lineId === null ? undefined : index.getLine(report.lineId);
  const text =
    line === undefined
      ? fallbackText
      : (formatReportDirection(report, index, t) ?? t(`transit.modes.${line.mode}`));
  if (text === undefined) {
    return null;
  }

  return (
    <View style={styles.row}>
      {line && <LineBadge line={line} />}
      <AppText variant="callout" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
