import type { LocatedReport } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmojiAvatar } from '../../components/EmojiAvatar';
import { Icon } from '../../components/Icon';
import { ReportLine } from '../../components/report/ReportLine';
import { ReportTypeTile } from '../../components/ReportTypeTile';
import { formatReportLocation, formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';

export function ReportSummary({ report }: { report: LocatedReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useTimetable();
  const { resolvedStationId: stationId, authorEmoji: emoji } = report;
  const locationText = (
    <AppText color="textMuted" style={styles.shrink}>
      {formatReportLocation(report, index, t)}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ReportTypeTile type={report.type} size={52} />
        <View style={styles.heading}>
          <AppText role="heading" variant="display">
            {formatReportTitle(report, t)}
          </AppText>
          <ReportLine report={report} />
        </View>
      </View>
      {report.comment !== null && (
        <AppText selectable style={styles.comment}>
          {report.comment}
        </AppText>
      )}
      <View style={styles.locationRow}>
        <EmojiAvatar emoji={emoji} aria-label={t('report.detail.author', { emoji })} />
        {stationId === null ? (
          locationText
        ) : (
          <AppPressable
            role="link"
            hitSlop={14}
            style={[styles.locationRow, styles.shrink]}
            onPress={() => navigation.navigate('Station', { stationId })}
          >
            {locationText}
            <Icon name="chevron-forward" size={16} color="textSubtle" />
          </AppPressable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1, gap: 4 },
  comment: { fontSize: 17, lineHeight: 25 },
  locationRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  shrink: { flexShrink: 1 },
});
