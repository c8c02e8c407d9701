import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppStore, useStores } from '../../store/hooks';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useAccountAction } from './useAccountAction';

const EMAIL_MODES = ['signIn', 'createAccount'] as const;
type SignInMode = (typeof EMAIL_MODES)[number] | 'code';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { follows } = useStores();
  const isRegistered = useAppStore('account', (state) => state.isRegistered);
  const action = useAccountAction();
  const [mode, setMode] = useState<SignInMode>(route.params?.mode ?? 'signIn');
  const followTarget = route.params?.followTarget;

  useEffect(() => {
    if (isRegistered) {
      if (followTarget !== undefined) {
        follows.getState().setFollowed(followTarget, true);
      }
      navigation.goBack();
    }
  }, [follows, followTarget, isRegistered, navigation]);

  function selectMode(nextMode: SignInMode): void {
    action.clearErrors();
    setMode(nextMode);
  }

  return (
    <Screen
      largeTitle={t(`account.form.${mode}.title`)}
      subtitle={t(`account.form.${mode}.subtitle`)}
    >
      {mode === 'code' ? (
        <CodeForm action={action} />
      ) : (
        <>
          <View style={styles.modes}>
            <ChoiceGroup<SignInMode>
              label={t('account.form.mode')}
              options={EMAIL_MODES.map((value) => ({ value, label: t(`account.${value}`) }))}
              value={mode}
              onChange={selectMode}
              isStretched
            />
          </View>
          <EmailForm mode={mode} action={action} />
        </>
      )}
      {mode !== 'createAccount' && (
        <View style={styles.alternative}>
          <Button
            label={t(mode === 'code' ? 'account.form.useEmail' : 'account.form.useCode')}
            icon={mode === 'code' ? 'mail-outline' : 'key-outline'}
            variant="secondary"
            onPress={() => selectMode(mode === 'code' ? 'signIn' : 'code')}
          />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('account.form.anonymousPoints')}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { marginVertical: 4 },
  alternative: { marginTop: 'auto', gap: 12 },
});
