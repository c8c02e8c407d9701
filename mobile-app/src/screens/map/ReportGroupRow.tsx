import { getMostSevereType, type ReportGroup } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { LineBadgeList } from '../../components/LineBadgeList';
import { ListRow } from '../../components/ListRow';
import { formatReportHeadline, formatReportLocation } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';

const MAX_LINE_COUNT = 5;

interface ReportGroupRowProps {
  group: ReportGroup;
  onPress(group: ReportGroup): void;
}

export function ReportGroupRow({ group, onPress }: ReportGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const index = useTimetable();
  const { id, station, reports } = group;
  const topReport = getElement(reports, 0);
  const name = station?.name ?? formatReportLocation(topReport, index, t);
  const headline = formatReportHeadline(topReport, 'station', index, t);

  return (
    <ListRow
      testID={`report-group-${id}`}
      title={name}
      subtitle={station ? undefined : headline}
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
          maxCount={MAX_LINE_COUNT}
          markedLineIds={reports.flatMap(({ lineId }) => lineId ?? [])}
          style={styles.lines}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lines: { marginTop: 2 },
});
