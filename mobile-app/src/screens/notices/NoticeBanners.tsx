import { getNoticeText } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { NoticeBanner } from './NoticeBanner';
import { useActiveNotices } from './useActiveNotices';

/** More banners would cover the map. The notice screen lists the remaining notices. */
const MAX_BANNER_COUNT = 2;

interface NoticeBannersProps {
  /** If given, only notices that name one of these stations are shown. */
  stationIds?: readonly string[];
}

export function NoticeBanners({ stationIds }: NoticeBannersProps): ReactElement | null {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const notices = useActiveNotices(stationIds);

  if (notices.length === 0) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {notices.slice(0, MAX_BANNER_COUNT).map((notice, index) => (
        <NoticeBanner
          key={notice.id}
          title={getNoticeText(notice, locale).title}
          t={t}
          overflowCount={index === MAX_BANNER_COUNT - 1 ? notices.length - MAX_BANNER_COUNT : 0}
          onPress={() => navigation.navigate('EventNotice', { noticeId: notice.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: 6 } });
