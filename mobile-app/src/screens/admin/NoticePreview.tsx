import { getNoticeText, type EventNoticeDraft, type Locale } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/Section';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { getTranslator } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme';
import { NoticeBanner } from '../notices/NoticeBanner';
import { NoticeCard } from '../notices/NoticeCard';

interface NoticePreviewProps {
  draft: EventNoticeDraft;
  /** The language of the rider whose view is previewed. */
  locale: Locale;
}

export function NoticePreview({ draft, locale }: NoticePreviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const translatePreview = getTranslator(locale);
  const { title, body } = getNoticeText(draft, locale);
  const text = {
    title: title.trim() || translatePreview('admin.editor.fields.title'),
    body: body.trim() || translatePreview('admin.editor.fields.body'),
  };

  return (
    <Section title={t('admin.editor.preview', { language: LANGUAGE_NAMES[locale] })}>
      <View testID="notice-preview" style={styles.frame}>
        <NoticeBanner title={text.title} t={translatePreview} />
        <NoticeCard text={text} date={draft.date} locale={locale} />
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { gap: 8, padding: 8, borderRadius: radii.sheet, backgroundColor: colors.surfaceMuted },
}));
