import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { FocusedFieldContext } from './useFieldReveal';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a count of Unicode characters against this limit, without cutting the text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const visibleHint = !error && hint ? hint : null;
  const characterCount = Array.from(props.value ?? '').length;
  return (
    <View ref={fieldRef} style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {(visibleHint || characterLimit !== undefined) && (
        <View style={styles.notes}>
          <Text variant="caption" color="textSecondary">
            {visibleHint}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              style={styles.counter}
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {characterCount} / {characterLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  notes: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  counter: { flexShrink: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  reveal: { marginRight: -spacing.md },
});
