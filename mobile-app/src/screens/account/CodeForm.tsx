import { formatSignInCode } from '@gleisfunk/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import { useStores } from '../../store/hooks';
import type { AccountAction } from './useAccountAction';

export function CodeForm({ action }: { action: AccountAction }): ReactElement {
  const { t } = useTranslation();
  const { account } = useStores();
  const [code, setCode] = useState('');

  function submitCode(): void {
    void action.runAction(() => account.getState().signInWithCode(code));
  }

  return (
    <>
      <TextField
        label={t('account.form.codeLabel')}
        icon="key-outline"
        placeholder="XXXX-XXXX-XXXX"
        value={code}
        onChangeText={(text) => setCode(formatSignInCode(text))}
        onChange={action.clearErrors}
        error={action.errors.code}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitCode}
        style={styles.field}
      />
      {action.errors.form !== undefined && (
        <InlineNotice variant="error" message={action.errors.form} />
      )}
      <Button label={t('account.signIn')} isLoading={action.isRunning} onPress={submitCode} />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginVertical: 8 } });
