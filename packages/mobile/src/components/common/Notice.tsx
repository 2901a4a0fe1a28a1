// A tinted box with an icon and a short message.

import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps extends ViewProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = Info,
  style,
  ...viewProps
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon icon={icon} color={tone} size={18} />
      <Text
        variant="secondary"
        font="medium"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
