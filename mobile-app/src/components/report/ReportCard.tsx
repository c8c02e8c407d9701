import { MINUTE_MS, getFreshness, type LocatedReport } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatConfirmations,
  formatOrigin,
  formatReliability,
  formatReportHeadline,
  formatReportLocation,
  formatReportTitle,
} from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';
import { useHasLargeText, useIsNarrowWindow } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmojiAvatar } from '../EmojiAvatar';
import { ProgressBar } from '../ProgressBar';
import { ReportTypeTile } from '../ReportTypeTile';
import { Tag } from '../Tag';
import { ReportLine } from './ReportLine';
import { useAgeMinutes } from './useAgeMinutes';

interface ReportCardProps {
  report: LocatedReport;
  /** For lists that span several stations. */
  showsLocation?: boolean;
}

/** Opens the report's detail screen. */
export const ReportCard = memo(function ReportCard({
  report,
  showsLocation = false,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useTimetable();
  const hasLargeText = useHasLargeText();
  // A compact card moves the freshness bar below the age, so that the tags fit one row.
  const isCompact = useIsNarrowWindow() && !hasLargeText;
  const ageMinutes = useAgeMinutes(report);
  const isMapPoint = report.stationId === null;
  const stationScope = t(`report.location.${isMapPoint ? 'nearTheStation' : 'wholeStation'}`);
  const headline = formatReportHeadline(report, showsLocation ? 'none' : 'station', index, t);
  const freshness = (
    <View style={[styles.freshness, isCompact && styles.freshnessBelowAge]}>
      <ProgressBar
        progress={getFreshness(report, report.createdAt + ageMinutes * MINUTE_MS)}
        color={report.type}
        height={6}
      />
    </View>
  );
  const age = (
    <View style={hasLargeText ? styles.inlineAge : styles.age}>
      {ageMinutes > 0 && <AppText variant="title">{ageMinutes}</AppText>}
      <AppText variant="caption" color="textSubtle">
        {t(ageMinutes > 0 ? 'report.age.unit' : 'report.age.justNow')}
      </AppText>
      {isCompact && freshness}
    </View>
  );

  return (
    <Card
      aria-label={`${headline}, ${formatReliability(report, ageMinutes, t)}`}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      style={isCompact && styles.compactCard}
    >
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {!hasLargeText && <ReportTypeTile type={report.type} size={isCompact ? 40 : 48} />}
        <View style={styles.summary}>
          <AppText variant="headline">{formatReportTitle(report, t)}</AppText>
          {hasLargeText && age}
          {showsLocation && (
            <AppText variant="callout" color="textMuted">
              {formatReportLocation(report, index, t)}
            </AppText>
          )}
          <ReportLine report={report} fallbackText={showsLocation ? undefined : stationScope} />
        </View>
        {!hasLargeText && age}
      </View>
      <View style={styles.footer}>
        <View style={styles.tags}>
          <EmojiAvatar emoji={report.authorEmoji} />
          <Tag
            label={formatConfirmations(report, t)}
            icon="checkmark-circle"
            iconColor={report.confirmCount > 0 ? 'statusSuccess' : 'textSubtle'}
          />
          <Tag label={formatOrigin(report, t)} icon={isMapPoint ? 'location' : 'train'} />
        </View>
        {!isCompact && freshness}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  compactCard: { padding: 12 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  compactHeader: { gap: 8 },
  summary: { flex: 1, gap: 4 },
  age: { alignItems: 'flex-end' },
  inlineAge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  freshness: { width: 32 },
  freshnessBelowAge: { marginTop: 4 },
});
