import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { Field, INPUT_BOX } from './Field';

function CharacterCounter({ length, limit }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'textSecondary'} isTabular>
      {t('common.characterCount', { length, limit })}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  value,
  error,
  hint,
  icon,
  suffix,
  placeholder,
  isMultiline,
  counterLimit,
  isPassword,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const text = value ?? '';

  // Paper positions its own adornments absolutely, where they overlap text at a large font scale.
  const renderInput = (nativeProps) => (
    <Row style={styles.row}>
      {icon && <Icon icon={icon} size={18} color="textMuted" />}
      <TextInput
        {...nativeProps}
        maxFontSizeMultiplier={2}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
      />
      {typeof suffix === 'string' ? (
        <Text variant="small" color="textSecondary">
          {suffix}
        </Text>
      ) : (
        suffix
      )}
      {isPassword && (
        <IconButton
          isPlain
          icon={isRevealed ? EyeOff : Eye}
          color="textMuted"
          label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </Row>
  );

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      counter={counterLimit && <CharacterCounter length={text.length} limit={counterLimit} />}
      style={style}
    >
      <PaperTextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        value={text}
        error={Boolean(error)}
        multiline={isMultiline}
        // iOS keeps the caret above the keyboard only if the field grows instead of scrolling.
        scrollEnabled={isMultiline ? false : undefined}
        secureTextEntry={isPassword && !isRevealed}
        render={renderInput}
        style={{ backgroundColor: colors.surface }}
        outlineStyle={styles.outline}
        contentStyle={[styles.input, isMultiline && styles.multilineInput, inputStyle]}
        {...inputProps}
      />
    </Field>
  );
}

/** Has no `maxLength`, which would truncate a code pasted with spaces. */
export function CodeField({ length, isNumeric, ...fieldProps }) {
  return (
    <TextField
      placeholder={'·'.repeat(length)}
      inputMode={isNumeric ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      inputStyle={styles.codeInput}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: INPUT_BOX.paddingHorizontal },
  outline: { borderRadius: INPUT_BOX.borderRadius },
  input: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: INPUT_BOX.minHeight,
    paddingHorizontal: 0,
    paddingTop: spacing.ms,
    paddingBottom: spacing.ms,
  },
  multilineInput: { minHeight: 132, lineHeight: 22 },
  codeInput: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
  },
  revealButton: { marginRight: -spacing.ms },
});
