import type { Locale, NoticeText } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { formatCalendarDate } from '../../i18n/formatCalendarDate';
import { getTranslator } from '../../i18n/translator';

interface NoticeCardProps {
  text: NoticeText;
  /** `YYYY-MM-DD`. */
  date: string;
  locale: Locale;
}

export function NoticeCard({ text, date, locale }: NoticeCardProps): ReactElement {
  const t = getTranslator(locale);
  return (
    <Card style={styles.card}>
      <View style={styles.dateRow}>
        <IconTile icon="megaphone" tone="highlight" size={48} />
        <View style={styles.dateText}>
          <AppText variant="bodyStrong">
            {formatCalendarDate(date, locale, 'weekdayAndDate')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('notices.period')}
          </AppText>
        </View>
      </View>
      <AppText role="heading" variant="display">
        {text.title}
      </AppText>
      <AppText style={styles.body}>{text.body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  dateText: { flex: 1 },
  body: { fontSize: 16, lineHeight: 24 },
});
