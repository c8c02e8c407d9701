import { MAX_NOTICE_STATION_COUNT } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LineBadgeList } from '../../components/LineBadgeList';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import { useTimetable } from '../../store/hooks';

interface NoticeStationsFieldProps {
  stationIds: readonly string[];
  onAdd: () => void;
  onChange: (stationIds: string[]) => void;
}

export function NoticeStationsField({
  stationIds,
  onAdd,
  onChange,
}: NoticeStationsFieldProps): ReactElement {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const isFull = stationIds.length >= MAX_NOTICE_STATION_COUNT;

  return (
    <Section
      title={t('notices.affectedStations')}
      footnote={
        isFull
          ? t('admin.editor.errors.tooManyStations', { maxCount: MAX_NOTICE_STATION_COUNT })
          : t('admin.editor.stationsHint')
      }
    >
      <Card isList>
        {stationIds.map((stationId) => {
          const name = timetable.getStation(stationId)?.name ?? t('report.location.unknownStation');
          return (
            <ListRow
              key={stationId}
              title={name}
              style={styles.stationRow}
              trailing={
                <IconButton
                  icon="close-circle"
                  variant="plain"
                  color="textSubtle"
                  label={t('admin.editor.removeStation', { name })}
                  onPress={() => onChange(stationIds.filter((id) => id !== stationId))}
                />
              }
            >
              <LineBadgeList lines={timetable.getStationLines(stationId)} maxCount={4} />
            </ListRow>
          );
        })}
        <ListRow
          icon="add"
          tone="accent"
          title={t('admin.editor.addStation')}
          isDisabled={isFull}
          onPress={onAdd}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ stationRow: { paddingRight: 2 } });
