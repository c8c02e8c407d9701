import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_PASSWORD_LENGTH } from '../../store/account/credentials';
import { useStores } from '../../store/hooks';
import { AccountEmailField, AccountPasswordField } from './CredentialFields';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import type { AccountAction } from './useAccountAction';

interface EmailFormProps {
  mode: 'signIn' | 'createAccount';
  action: AccountAction;
}

export function EmailForm({ mode, action }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isResetting, setIsResetting] = useState(false);
  const isNewAccount = mode === 'createAccount';

  function submitCredentials(): void {
    void action.runAction(() => account.getState()[mode]({ email, password }));
  }

  return (
    <>
      <AccountEmailField
        value={email}
        onChangeText={setEmail}
        onChange={action.clearErrors}
        error={action.errors.email}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <AccountPasswordField
        ref={passwordRef}
        isNew={isNewAccount}
        value={password}
        onChangeText={setPassword}
        onChange={action.clearErrors}
        error={action.errors.password}
        hint={
          isNewAccount
            ? t('account.form.passwordHint', { minLength: MIN_PASSWORD_LENGTH })
            : undefined
        }
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      {action.errors.form !== undefined && (
        <InlineNotice variant="error" message={action.errors.form} />
      )}
      <Button
        label={t(`account.${mode}`)}
        isLoading={action.isRunning}
        onPress={submitCredentials}
        style={styles.submit}
      />
      {isNewAccount ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('account.form.privacy')}
        </AppText>
      ) : (
        <Button
          label={t('account.form.forgotPassword')}
          variant="text"
          onPress={() => setIsResetting(true)}
        />
      )}
      {isResetting && (
        <ResetPasswordSheet initialEmail={email} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: 8 } });
