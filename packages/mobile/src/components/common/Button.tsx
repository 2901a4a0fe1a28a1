// A labelled button with an optional icon and a busy state.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'tinted' | 'neutral' | 'inverse' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'text', background: 'neutralButton' },
  inverse: { foreground: 'inverse', background: 'inverseTint' },
  destructive: { foreground: 'onAccent', background: 'bad' },
  plain: { foreground: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text
        variant={background ? 'row' : 'control'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
