// A bordered option of the report form, tinted while it is checked.

import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  leading: ReactNode;
  /** Undefined for a chip that is a plain button. */
  isChecked?: boolean;
}

export function ChoiceChip({
  label,
  leading,
  isChecked,
  style,
  ...touchableProps
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      {leading}
      <Text
        variant="control"
        font="medium"
        color={isChecked ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  // The thicker border marks the choice without relying on colour.
  checked: {
    paddingHorizontal: 9,
    paddingVertical: spacing.xs - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
