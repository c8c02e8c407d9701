import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FONT_FAMILIES, createStyles, getMaxFontScale, useAppTheme, type IconName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useLayerColor } from './useLayerColor';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shows a character counter. Longer input is kept, so that pasted text is not cut off. */
  maxCount?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  maxCount,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const layerColor = useLayerColor();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const message = error ?? hint;
  useAnnouncement(error);

  const counter = maxCount !== undefined && (
    <AppText
      variant="caption"
      color={characterCount > maxCount ? 'statusError' : 'textSubtle'}
      hasTabularFigures
      maxFontSizeMultiplier={1.3}
      style={isLabelHidden && inputProps.multiline && styles.multilineCounter}
    >
      {characterCount}/{maxCount}
    </AppText>
  );

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={[styles.labelRow, styles.inset]}>
          <AppText aria-hidden variant="label" color="textMuted" style={styles.label}>
            {label}
          </AppText>
          {counter}
        </View>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: layerColor, borderColor: isFocused ? colors.accent : layerColor },
          error ? styles.invalidBox : null,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputProps.multiline && !isLabelHidden && styles.tallInput,
          ]}
        />
        {isLabelHidden && counter}
        {trailing}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant={error ? 'label' : 'caption'}
          color={error ? 'statusError' : 'textMuted'}
          style={styles.inset}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  invalidBox: { borderColor: colors.statusError },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { textAlignVertical: 'top' },
  tallInput: { minHeight: 84 },
  multilineCounter: { alignSelf: 'flex-end', marginBottom: 12 },
}));
