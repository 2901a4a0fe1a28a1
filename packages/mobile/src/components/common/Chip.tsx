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
  /** Fills the chip with the tone instead of its tint. */
  isSolid?: boolean;
}

export function Chip({
  label,
  tone,
  icon,
  isSolid = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSolid ? 'onAccent' : tone;
  const backgroundColor = isSolid ? colors[tone] : colors[`${tone}Tint`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Text variant="label" color={foreground} style={styles.label}>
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
