import { getNoticeText, isNoticeActive, type EventNotice } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useNow, useTimetable } from '../../store/hooks';
import { createStyles, useAppTheme } from '../../theme';
import { LiveList } from './LiveList';

export function NoticeList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { notices, status, retry } = useAppStore('notices', (state) => state);
  const groups = [
    { isActive: true, notices: notices.filter((notice) => isNoticeActive(notice, now)) },
    { isActive: false, notices: notices.filter((notice) => notice.startsAt > now) },
  ].filter((group) => group.notices.length > 0);

  return (
    <LiveList
      status={status}
      isEmpty={groups.length === 0}
      onRetry={retry}
      emptyState={
        <EmptyStateView
          icon="megaphone"
          title={t('admin.notices.empty.title')}
          message={t('admin.notices.empty.message')}
        />
      }
    >
      {groups.map((group) => {
        const title = t(group.isActive ? 'admin.notices.active' : 'admin.notices.upcoming');
        return (
          <Section key={title} title={title}>
            <Card isList>
              {group.notices.map((notice) => (
                <NoticeRow key={notice.id} notice={notice} isActive={group.isActive} />
              ))}
            </Card>
          </Section>
        );
      })}
    </LiveList>
  );
}

function NoticeRow({ notice, isActive }: { notice: EventNotice; isActive: boolean }): ReactElement {
  const styles = useStyles();
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const timetable = useTimetable();
  const { color, containerColor } = useAppTheme().tones[isActive ? 'highlight' : 'neutral'];
  const stationNames = notice.stationIds.flatMap((id) => timetable.getStation(id)?.name ?? []);

  return (
    <ListRow
      leading={
        <View style={[styles.dateTile, { backgroundColor: containerColor }]}>
          <AppText variant="title" color={color}>
            {formatCalendarDate(notice.date, locale, 'day')}
          </AppText>
          <AppText variant="micro" color={color}>
            {formatCalendarDate(notice.date, locale, 'shortMonth')}
          </AppText>
        </View>
      }
      title={getNoticeText(notice, locale).title}
      onPress={() => navigation.navigate('NoticeEditor', { noticeId: notice.id })}
    >
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {stationNames.length > 0 ? stationNames.join(' · ') : t('admin.notices.mapOnly')}
      </AppText>
    </ListRow>
  );
}

const useStyles = createStyles(({ radii }) => ({
  dateTile: { minWidth: 52, padding: 6, alignItems: 'center', borderRadius: radii.tile },
}));
