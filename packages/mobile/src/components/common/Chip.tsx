// A tinted status label.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
