import { NEUTRAL_EMOJI } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmojiAvatar } from '../../components/EmojiAvatar';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { AccountPasswordField } from './CredentialFields';
import { useAccountAction } from './useAccountAction';

/** A deletion returns the app to onboarding, which unmounts this sheet. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const action = useAccountAction();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const [password, setPassword] = useState('');
  const riderKind = isRegistered ? 'registered' : 'anonymous';

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t(`account.deletion.${riderKind}.title`)}
      message={t(`account.deletion.${riderKind}.message`)}
      confirmLabel={t('account.deletion.confirm')}
      isLoading={action.isRunning}
      error={action.errors.form}
      onConfirm={() => void action.runAction(() => account.getState().deleteAccount(password))}
      onCancel={onClose}
    >
      <Card style={styles.reportNote}>
        <EmojiAvatar emoji={NEUTRAL_EMOJI} size={40} />
        <AppText variant="callout" style={styles.reportNoteText}>
          {t('account.deletion.reports')}
        </AppText>
      </Card>
      {isRegistered && (
        <AccountPasswordField
          value={password}
          onChangeText={setPassword}
          onChange={action.clearErrors}
          hint={t('account.deletion.passwordHint')}
          error={action.errors.password}
          returnKeyType="done"
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  reportNote: { flexDirection: 'row', alignItems: 'center' },
  reportNoteText: { flex: 1 },
});
