import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getFontScalingProps } from './fontScaling';
import { Text } from './Text';
import { colors, fonts, radii, spacing } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose placeholder already names it, such as search. */
  isLabelHidden?: boolean;
  error?: string | null;
}

export function TextField({ label, isLabelHidden, error, style, ...props }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="overline" color={colors.secondaryText} aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...getFontScalingProps()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error ? styles.invalid : null, style]}
        {...props}
      />
      {error ? (
        <Text variant="detail" color={colors.danger} role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
