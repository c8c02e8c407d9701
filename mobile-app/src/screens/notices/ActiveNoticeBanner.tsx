import { getNoticeText } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { NoticeBanner } from './NoticeBanner';
import { useActiveNotices } from './useActiveNotices';

interface ActiveNoticeBannerProps {
  /** If given, only notices that name one of these stations are shown. */
  stationIds?: readonly string[];
}

/** One banner stands for all notices, since more would cover the map. Its screen lists the rest. */
export function ActiveNoticeBanner({ stationIds }: ActiveNoticeBannerProps): ReactElement | null {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const [notice, ...otherNotices] = useActiveNotices(stationIds);

  if (notice === undefined) {
    return null;
  }
  return (
    <NoticeBanner
      title={getNoticeText(notice, locale).title}
      t={t}
      overflowCount={otherNotices.length}
      onPress={() => navigation.navigate('EventNotice', { noticeId: notice.id })}
    />
  );
}
