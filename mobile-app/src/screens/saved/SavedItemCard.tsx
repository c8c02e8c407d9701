import { getMostSevereType } from '@gleisfunk/domain';
import type { Line, Station } from '@gleisfunk/timetable';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { LineBadgeList } from '../../components/LineBadgeList';
import { areRowPropsEqual } from '../../components/report/areRowPropsEqual';
import { ReportRow } from '../../components/report/ReportRow';
import { formatLineRoute } from '../../components/search/formatLineRoute';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../i18n/useTranslation';
import type { SavedItem } from '../../store/account/savedItems';
import { useTimetable } from '../../store/hooks';
import { MIN_TARGET_SIZE } from '../../theme';

const MAX_LINE_BADGE_COUNT = 3;

/** A followed line or station. Reports outline it in the color of the most severe one. */
export const SavedItemCard = memo(function SavedItemCard({
  target,
  follow,
  reports,
}: SavedItem): ReactElement {
  const [topReport] = reports;

  return (
    <Card
      testID="saved-item"
      outlineColor={getMostSevereType(reports) ?? undefined}
      style={styles.card}
    >
      {'line' in target ? (
        <LineHeader line={target.line} reportCount={reports.length} />
      ) : (
        <StationHeader station={target.station} reportCount={reports.length} />
      )}
      {topReport !== undefined && (
        <View style={styles.report}>
          <ReportRow report={topReport} context={follow.targetType} />
        </View>
      )}
    </Card>
  );
}, areRowPropsEqual);

function LineHeader({ line, reportCount }: { line: Line; reportCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useTimetable();
  return (
    <AppPressable
      style={styles.header}
      onPress={() => navigation.navigate('Line', { lineId: line.id })}
    >
      <LineBadge line={line} size="large" />
      <View style={styles.titleRow}>
        <AppText variant="headline" style={styles.title}>
          {formatLineRoute(line, index, t)}
        </AppText>
        <ReportCountTag reportCount={reportCount} />
      </View>
      {reportCount === 0 && <Icon name="chevron-forward" size={18} color="textSubtle" />}
    </AppPressable>
  );
}

function StationHeader({
  station,
  reportCount,
}: {
  station: Station;
  reportCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const index = useTimetable();
  return (
    <AppPressable
      style={styles.header}
      onPress={() => navigation.navigate('Station', { stationId: station.id })}
    >
      <View style={reportCount === 0 ? styles.titleColumn : styles.titleRow}>
        <AppText variant="headline" style={styles.title}>
          {station.name}
        </AppText>
        <ReportCountTag reportCount={reportCount} />
        {reportCount === 0 && (
          <LineBadgeList
            lines={index.getStationLines(station.id)}
            maxCount={MAX_LINE_BADGE_COUNT}
          />
        )}
      </View>
      {reportCount === 0 && <Icon name="chevron-forward" size={18} color="textSubtle" />}
    </AppPressable>
  );
}

/** The card shows one report, so the count appears only if there are more. */
function ReportCountTag({ reportCount }: { reportCount: number }): ReactElement | null {
  const { t } = useTranslation();
  return reportCount > 1 ? <Tag label={t('common.reportCount', { count: reportCount })} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 6,
  },
  titleColumn: { flex: 1, gap: 6 },
  title: { flexShrink: 1 },
  report: { marginTop: -4, paddingHorizontal: 16, paddingBottom: 16 },
});
