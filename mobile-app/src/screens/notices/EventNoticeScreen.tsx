import { getNoticeText } from '@gleisfunk/domain';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { LineBadgeList } from '../../components/LineBadgeList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TicketReminder } from '../../components/TicketReminder';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useTimetable } from '../../store/hooks';
import { NoticeCard } from './NoticeCard';
import { useActiveNotices } from './useActiveNotices';

export function EventNoticeScreen({ navigation, route }: ScreenProps<'EventNotice'>): ReactElement {
  const { t, locale } = useTranslation();
  const timetable = useTimetable();
  const notices = useActiveNotices();
  const notice = notices.find(({ id }) => id === route.params.noticeId);

  if (notice === undefined) {
    return (
      <Screen title={t('notices.title')}>
        <EmptyStateView
          icon="megaphone"
          tone="neutral"
          title={t('notices.ended.title')}
          message={t('notices.ended.message')}
        />
      </Screen>
    );
  }

  const stations = notice.stationIds.flatMap((stationId) => timetable.getStation(stationId) ?? []);
  const otherNotices = notices.filter(({ id }) => id !== notice.id);

  return (
    <Screen title={t('notices.title')}>
      <NoticeCard text={getNoticeText(notice, locale)} date={notice.date} locale={locale} />
      <TicketReminder detail={t('notices.ticketDetail')} />
      {stations.length > 0 && (
        <Section title={t('notices.affectedStations')}>
          <Card isList>
            {stations.map((station) => (
              <ListRow
                key={station.id}
                title={station.name}
                onPress={() => navigation.push('Station', { stationId: station.id })}
              >
                <LineBadgeList lines={timetable.getStationLines(station.id)} maxCount={5} />
              </ListRow>
            ))}
          </Card>
        </Section>
      )}
      {otherNotices.length > 0 && (
        <Section title={t('notices.alsoToday')}>
          <Card isList>
            {otherNotices.map((otherNotice) => (
              <ListRow
                key={otherNotice.id}
                icon="megaphone"
                tone="highlight"
                title={getNoticeText(otherNotice, locale).title}
                onPress={() => navigation.replace('EventNotice', { noticeId: otherNotice.id })}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
