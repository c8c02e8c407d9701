import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InlineNotice } from '../../components/InlineNotice';
import { ReportRow } from '../../components/report/ReportRow';
import { formatReportTitle } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { useEqualReport } from './useEqualReport';
import type { ReportForm } from './useReportForm';
import { useReportSubmission } from './useReportSubmission';

interface ReportFormFooterProps {
  form: ReportForm;
  onFinished: () => void;
}

/** Sends the report. If an equal one is active, it offers to confirm that one instead. */
export function ReportFormFooter({ form, onFinished }: ReportFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { feed, outbox, toasts } = useStores();
  const emoji = useAppStore('profile', (state) => state.profile.emoji);
  const submission = useReportSubmission(onFinished);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const { content } = form;
  const {
    activeReport: equalReport,
    canConfirm,
    isQueued,
  } = useEqualReport(submission.isSubmitting ? null : form);
  const isDuplicate = equalReport !== undefined || isQueued;
  const fieldError = hasTriedToSend ? Object.values(form.errors).find(Boolean) : null;
  const error = fieldError ?? (submission.errorKey && t(submission.errorKey));

  function sendForm(): void {
    setHasTriedToSend(true);
    if (content === null) {
      playHaptic('error');
    } else {
      void submission.submitReport(content);
    }
  }

  function confirmEqualReport(reportId: string): void {
    void outbox.getState().submitVote(reportId, 'confirm');
    const { showToast } = toasts.getState();
    if (feed.getState().status === 'offline') {
      showToast({ messageKey: 'report.detail.votePending', tone: 'info' });
    } else {
      showToast({ messageKey: 'report.detail.confirmedByYou', tone: 'success' });
    }
    onFinished();
  }

  return (
    <>
      {error && <InlineNotice variant="error" message={error} />}
      {!error && equalReport && (
        <ReportRow
          report={equalReport}
          title={t('report.form.equalTitle', { title: formatReportTitle(equalReport, t) })}
        />
      )}
      {!error && !equalReport && isQueued && (
        <InlineNotice icon="cloud-upload" message={t('report.form.equalQueued')} />
      )}
      {!error && !isDuplicate && (
        <AppText variant="caption" color="textSubtle" isCentered>
          {t('report.form.privacy', { emoji })}
        </AppText>
      )}
      {equalReport && canConfirm ? (
        <ButtonRow>
          <Button label={t('report.form.sendAnyway')} variant="secondary" onPress={sendForm} />
          <Button
            label={t('report.form.equalConfirm')}
            haptic="success"
            onPress={() => confirmEqualReport(equalReport.id)}
          />
        </ButtonRow>
      ) : (
        <Button
          label={t(isDuplicate ? 'report.form.sendAnyway' : 'report.form.send')}
          isLoading={submission.isSubmitting}
          onPress={sendForm}
        />
      )}
    </>
  );
}
