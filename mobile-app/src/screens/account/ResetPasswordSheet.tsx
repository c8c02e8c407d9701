import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyStateView } from '../../components/EmptyStateView';
import { InlineNotice } from '../../components/InlineNotice';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';
import { AccountEmailField } from './CredentialFields';
import { useAccountAction } from './useAccountAction';

interface ResetPasswordSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function ResetPasswordSheet({
  initialEmail,
  onClose,
}: ResetPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const action = useAccountAction();
  const [email, setEmail] = useState(initialEmail);
  const [isSent, setIsSent] = useState(false);

  function sendLink(): void {
    void action.runAction(() => account.getState().resetPassword(email)).then(setIsSent);
  }

  const footer = isSent ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('account.reset.send')} isLoading={action.isRunning} onPress={sendLink} />
  );

  return (
    <Sheet isVisible title={t('account.reset.title')} onClose={onClose} footer={footer}>
      {isSent ? (
        <EmptyStateView
          icon="mail"
          tone="success"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sent', { email: email.trim() })}
          isCompact
        />
      ) : (
        <>
          <AppText color="textMuted">{t('account.reset.message')}</AppText>
          <AccountEmailField
            value={email}
            onChangeText={setEmail}
            onChange={action.clearErrors}
            error={action.errors.email}
            returnKeyType="send"
            onSubmitEditing={sendLink}
          />
          {action.errors.form !== undefined && (
            <InlineNotice variant="error" message={action.errors.form} />
          )}
        </>
      )}
    </Sheet>
  );
}
