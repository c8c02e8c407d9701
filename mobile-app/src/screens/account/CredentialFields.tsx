import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../i18n/useTranslation';

type FieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function AccountEmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.form.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function AccountPasswordField({
  isNew = false,
  ...props
}: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('account.form.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'account.form.hidePassword' : 'account.form.showPassword')}
          variant="plain"
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ revealButton: { marginRight: -12 } });
