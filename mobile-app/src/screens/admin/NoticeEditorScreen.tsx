import {
  LOCALES,
  REQUIRED_NOTICE_LOCALE,
  getCityTime,
  validateEventNotice,
  type EventNoticeDraft,
  type Locale,
} from '@gleisfunk/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { InlineNotice } from '../../components/InlineNotice';
import { Screen } from '../../components/Screen';
import { useServerAction } from '../../components/useServerAction';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useNow, useTimetable } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { DeleteNoticeButton } from './DeleteNoticeButton';
import { NoticeDateField } from './NoticeDateField';
import { NoticePreview } from './NoticePreview';
import { NoticeStationsField } from './NoticeStationsField';
import { NoticeTextFields } from './NoticeTextFields';

const EMPTY_TEXT = { title: '', body: '' };
const EMPTY_TEXTS = { de: EMPTY_TEXT, en: EMPTY_TEXT, es: EMPTY_TEXT, tr: EMPTY_TEXT };

export function NoticeEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'NoticeEditor'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = useTimetable().timetable.metadata;
  const today = getCityTime(now, timeZone).date;
  const notices = useAppStore('notices', (state) => state.notices);
  const saveNotice = useAppStore('moderation', (state) => state.saveNotice);
  const { isPending, failure, runAction } = useServerAction();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const [noticeId] = useState(() => params.noticeId ?? createUuid());
  const [initialDraft] = useState<EventNoticeDraft>(() => {
    const notice = notices.find(({ id }) => id === noticeId);
    return notice
      ? { date: notice.date, texts: notice.texts, stationIds: notice.stationIds }
      : { date: today, texts: EMPTY_TEXTS, stationIds: [] };
  });
  const [date, setDate] = useState(initialDraft.date);
  const [texts, setTexts] = useState(initialDraft.texts);
  const [editedLocale, setEditedLocale] = useState<Locale>(REQUIRED_NOTICE_LOCALE);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const draft = { date, texts, stationIds: params.stationIds ?? initialDraft.stationIds };
  const errors = validateEventNotice(draft, now, timeZone);
  const visibleErrors = hasTriedToSave ? errors : {};
  const isExisting = params.noticeId !== undefined;

  // Closing in an effect lets the discard guard see `isFinished` first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishEditing(): void {
    setIsFinished(true);
  }

  function saveDraft(): void {
    if (Object.keys(errors).length === 0) {
      runAction(() => saveNotice(noticeId, draft), finishEditing);
      return;
    }
    const invalidLocale = LOCALES.find((code) => errors[`${code}.title`] ?? errors[`${code}.body`]);
    setEditedLocale(invalidLocale ?? editedLocale);
    setHasTriedToSave(true);
    scrollRef.current?.scrollTo({ y: 0 });
    playHaptic('error');
  }

  return (
    <Screen
      title={t(isExisting ? 'admin.editor.editTitle' : 'admin.notices.create')}
      trailing={isExisting && <DeleteNoticeButton noticeId={noticeId} onDeleted={finishEditing} />}
      scrollRef={scrollRef}
      footer={
        <>
          {failure !== null && <InlineNotice variant="error" message={failure} />}
          <Button
            label={t(isExisting ? 'common.save' : 'admin.editor.publish')}
            isLoading={isPending}
            onPress={saveDraft}
          />
        </>
      }
    >
      <NoticeDateField
        date={date}
        today={today}
        error={visibleErrors.date ? t(`admin.editor.errors.${visibleErrors.date}`) : null}
        onChange={setDate}
      />
      <NoticeTextFields
        texts={texts}
        errors={visibleErrors}
        editedLocale={editedLocale}
        onSelectLocale={setEditedLocale}
        onChange={setTexts}
      />
      <NoticePreview draft={draft} locale={editedLocale} />
      <NoticeStationsField
        stationIds={draft.stationIds}
        onAdd={() => navigation.navigate('NoticeStationSearch', { stationIds: draft.stationIds })}
        onChange={(stationIds) => navigation.setParams({ stationIds })}
      />
      <DiscardGuard
        hasUnsavedInput={!isFinished && JSON.stringify(draft) !== JSON.stringify(initialDraft)}
        title={t('admin.editor.discard.title')}
        message={t('admin.editor.discard.message')}
      />
    </Screen>
  );
}
