import { MAX_COMMENT_LENGTH, findEqualReport } from '@gleisfunk/domain';
import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { InlineNotice } from '../../components/InlineNotice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { MessageKey } from '../../i18n/translator';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useStores } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { DelayField } from './DelayField';
import { EqualReportOffer } from './EqualReportOffer';
import { LineField } from './LineField';
import { LocationField } from './LocationField';
import { ReportTypePicker } from './ReportTypePicker';
import { useReportForm, type ReportForm } from './useReportForm';
import { useReportSubmission } from './useReportSubmission';

function getMissingFieldKey({ values, location }: ReportForm): MessageKey | null {
  if (values.type === null) {
    return 'report.form.typeMissing';
  }
  return location === null ? 'report.form.locationMissing' : null;
}

export function NewReportScreen({ navigation, route }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const { outbox, toasts, usage } = useStores();
  const emoji = useAppStore('profile', (state) => state.profile.emoji);
  const form = useReportForm(route.params);
  const { values, location, content } = form;
  const [isFinished, setIsFinished] = useState(false);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const submission = useReportSubmission(() => setIsFinished(true));
  const equalReport = useAppStore('reports', ({ reports }) =>
    values.type === null || location === null || submission.isSubmitting
      ? undefined
      : findEqualReport({ ...values, type: values.type, ...location }, reports),
  );
  const errorKey = (hasTriedToSend ? getMissingFieldKey(form) : null) ?? submission.errorKey;
  const { source } = route.params;

  useEffect(() => usage.getState().track({ name: 'reportStarted', source }), [usage, source]);

  // Closing in an effect lets the discard guard see `isFinished` first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function send(): void {
    setHasTriedToSend(true);
    if (content === null) {
      playHaptic('error');
    } else {
      void submission.submit(content);
    }
  }

  function confirmInstead(reportId: string): void {
    void outbox.getState().submitVote(reportId, 'confirm');
    toasts.getState().showToast({ messageKey: 'report.detail.confirmedByYou', tone: 'success' });
    setIsFinished(true);
  }

  const footer = (
    <>
      {errorKey === null ? (
        <AppText variant="caption" color="textSubtle" isCentered>
          {t('report.form.privacy', { emoji })}
        </AppText>
      ) : (
        <InlineNotice variant="error" message={t(errorKey)} />
      )}
      <Button
        label={t(equalReport ? 'report.form.sendAnyway' : 'report.form.send')}
        isLoading={submission.isSubmitting}
        onPress={send}
      />
    </>
  );

  return (
    <Screen isModal title={t('report.form.title')} footer={footer}>
      <ReportTypePicker value={values.type} onChange={(type) => form.setValues({ type })} />
      <LocationField location={location} />
      <LineField form={form} />
      {equalReport && (
        <EqualReportOffer report={equalReport} onConfirm={() => confirmInstead(equalReport.id)} />
      )}
      {values.type === 'delay' && <DelayField form={form} />}
      <TextField
        label={t('report.form.comment')}
        isLabelHidden
        placeholder={t('report.form.comment')}
        multiline
        maxCount={MAX_COMMENT_LENGTH}
        value={values.commentText}
        onChangeText={(commentText) => form.setValues({ commentText })}
        error={
          form.isCommentValid ? null : t('report.form.commentTooLong', { max: MAX_COMMENT_LENGTH })
        }
      />
      <DiscardGuard
        hasUnsavedInput={!isFinished && values.commentText.trim() !== ''}
        title={t('report.form.discardTitle')}
        message={t('report.form.discardMessage')}
      />
    </Screen>
  );
}
