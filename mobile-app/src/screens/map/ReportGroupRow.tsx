import { findNearestStations, getMostSevereType, type ReportGroup } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { LineBadgeList } from '../../components/LineBadgeList';
import { ListRow } from '../../components/ListRow';
import { areRowPropsEqual } from '../../components/report/areRowPropsEqual';
import { formatDistance } from '../../components/search/formatDistance';
import { useFittingLineCount } from '../../components/search/useFittingLineCount';
import { formatReportHeadline, formatReportLocation } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';

const RESERVED_WIDTH = 150;

interface ReportGroupRowProps extends ReportGroup {
  onPress(group: ReportGroup): void;
}

export const ReportGroupRow = memo(function ReportGroupRow({
  onPress,
  ...group
}: ReportGroupRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const index = useTimetable();
  const maxLineCount = useFittingLineCount(RESERVED_WIDTH);
  const { id, station, position, reports } = group;
  const topReport = getElement(reports, 0);
  const name = station?.name ?? formatReportLocation(topReport, index, t);
  const headline = formatReportHeadline(topReport, 'station', index, t);

  const distanceTexts = (position && !station ? findNearestStations(position, index) : [])
    .slice(0, 1)
    .map((nearest) =>
      t('map.sheet.distanceFrom', {
        distance: formatDistance(nearest.distanceMeters, locale, t),
        name: nearest.station.name,
      }),
    );

  return (
    <ListRow
      testID={`report-group-${id}`}
      title={name}
      subtitle={station ? undefined : [headline, ...distanceTexts].join(' · ')}
      aria-label={`${name}: ${headline}. ${t('common.reportCount', { count: reports.length })}`}
      onPress={() => onPress(group)}
      trailing={
        <View style={styles.trailing}>
          <CountBadge count={reports.length} type={getMostSevereType(reports) ?? undefined} />
          <Icon name="chevron-forward" size={18} color="textSubtle" />
        </View>
      }
    >
      {station && (
        <LineBadgeList
          lines={index.getStationLines(station.id)}
          maxCount={maxLineCount}
          markedLineIds={reports.flatMap(({ lineId }) => lineId ?? [])}
          style={styles.lines}
        />
      )}
    </ListRow>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lines: { marginTop: 2 },
});
