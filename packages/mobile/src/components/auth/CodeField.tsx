// Six digit boxes under one invisible input, so that paste, the system's code
// autofill and screen readers all deal with a single field.

import { EMAIL_CODE_LENGTH } from '@vaivem/shared';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { parseCodeInput } from '../../helpers/emailCode';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { FieldError } from '../common/FieldError';
import { Text } from '../common/Text';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

export function CodeField({
  code,
  error,
  onChange,
  onSubmit,
  ref,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, EMAIL_CODE_LENGTH - 1);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                error !== null && styles.invalidBox,
              ]}
            >
              <Text variant="monoTitle" maxFontSizeMultiplier={1.6}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          value={code}
          onChangeText={text => onChange(parseCodeInput(text, code))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.bad },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
