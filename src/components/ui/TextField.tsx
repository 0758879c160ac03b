import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { createStyles, useColors } from '@/theme/useColors';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Shown under the field, instead of `hint`. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textMuted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
        {...props}
      />
      {hasError && (
        <ThemedText role="alert" color="danger">
          {error}
        </ThemedText>
      )}
      {!hasError && hint !== undefined && (
        <ThemedText variant="caption" color="textMuted">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    ...typography.input,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
