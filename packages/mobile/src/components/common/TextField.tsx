// A labelled text input with its error and an optional hint below it.

import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown at the end of the error's row, such as a character count. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="secondary" font="medium">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {Boolean(error || hint) && (
        <View style={styles.footer}>
          <FieldError message={error} />
          <Text variant="secondary" style={styles.hint}>
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
  footer: { flexDirection: 'row', gap: spacing.sm },
  hint: { marginLeft: 'auto', flexShrink: 0 },
}));
