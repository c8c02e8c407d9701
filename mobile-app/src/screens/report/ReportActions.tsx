import { MAX_QUEUE_AGE_MINUTES, type VoteKind } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineNotice } from '../../components/InlineNotice';
import { useOutboxStatus } from '../../components/report/useOutboxStatus';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { WithdrawButton } from './WithdrawButton';

export function ReportActions({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const action = useAppStore('activity', (state) => state.getAction(reportId));
  const outboxStatus = useOutboxStatus(reportId);
  const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);
  const isAuthor = action === 'author';

  function castVote(kind: VoteKind): void {
    void outbox.getState().submitVote(reportId, kind);
  }

  if (action === 'confirm' || action === 'deny') {
    const answer = t(`report.detail.${action === 'confirm' ? 'confirmedByYou' : 'deniedByYou'}`);
    if (outboxStatus === 'overdue') {
      const message = t('report.overdue.message', { minutes: MAX_QUEUE_AGE_MINUTES });
      return <InlineNotice icon="cloud-offline" title={answer} message={message} />;
    }
    return outboxStatus === 'pending' ? (
      <InlineNotice icon="cloud-upload" title={answer} message={t('report.detail.votePending')} />
    ) : (
      <InlineNotice variant="success" message={answer} />
    );
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {t(isAuthor ? 'report.detail.own' : 'report.detail.question')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('report.detail.deny')}
          variant="secondary"
          isDisabled={isAuthor}
          onPress={() => castVote('deny')}
        />
        <Button
          label={t('report.detail.confirm')}
          icon="checkmark"
          haptic="success"
          isDisabled={isAuthor}
          onPress={() => castVote('confirm')}
        />
      </ButtonRow>
      {isAuthor ? (
        <WithdrawButton reportId={reportId} />
      ) : (
        <Button
          label={t('report.detail.flag')}
          icon="flag-outline"
          variant="muted"
          onPress={() => setIsFlagSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isFlagSheetVisible}
        title={t('report.detail.flagTitle')}
        message={t('report.detail.flagMessage')}
        confirmLabel={t('report.detail.flag')}
        isDestructive
        onConfirm={() => {
          setIsFlagSheetVisible(false);
          castVote('flag');
        }}
        onCancel={() => setIsFlagSheetVisible(false)}
      />
    </>
  );
}
