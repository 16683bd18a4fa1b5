import { countCharacters } from '@rotunda/protocol/text.js';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing, typography } from '../../global/theme.js';
import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/**
 * A labelled text input. `maxCharacters` shows a counter and does not cut the text, so that
 * validation can explain the limit. Other props, `ref` included, go to the TextInput.
 */
export function TextField({
  label,
  accessibilityLabel = label,
  value,
  onChangeText,
  icon,
  hint,
  error,
  maxCharacters,
  password = false,
  multiline = false,
  pill = false,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  // Inside a Sheet, `value` arrives through a portal one commit after the keystroke. Showing the
  // typed text for that commit stops the native input from reverting it and moving the cursor.
  const [pendingText, setPendingText] = useState(null);
  useEffect(() => setPendingText(null), [pendingText]);

  function handleChangeText(text) {
    setPendingText(text);
    onChangeText(text);
  }

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="sectionLabel" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          pill && styles.pill,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={accessibilityLabel}
          value={pendingText ?? value}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          multiline={multiline}
          secureTextEntry={password && !isPasswordShown}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.action}
          maxFontSizeMultiplier={maxFontScales.text}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          {...(password && PASSWORD_PROPS)}
          {...inputProps}
        />
        {maxCharacters !== undefined && (
          <Text
            variant="metadata"
            color={countCharacters(value) > maxCharacters ? colors.error : colors.secondary}
            maxFontSizeMultiplier={maxFontScales.control}
            style={multiline && styles.multilineCounter}
          >
            {countCharacters(value)}/{maxCharacters}
          </Text>
        )}
        {password && (
          <IconButton
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            iconSize={sizes.icon}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
            style={styles.trailing}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && <Text variant="metadata">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.sunken,
  },
  pill: { borderRadius: sizes.control / 2, paddingLeft: spacing.large },
  focused: { borderColor: colors.action, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: sizes.control * 2,
    maxHeight: sizes.control * 4,
    paddingVertical: spacing.medium,
    textAlignVertical: 'top',
  },
  multilineCounter: { alignSelf: 'flex-end', marginBottom: spacing.small },
  trailing: { marginRight: -spacing.small },
});
