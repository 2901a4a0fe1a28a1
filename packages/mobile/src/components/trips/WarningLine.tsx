// One line of caution under a trip, such as its line's status.

import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface WarningLineProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function WarningLine({
  message,
  icon = TriangleAlert,
  color = 'warning',
}: WarningLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={14} />
      <Text variant="label" font="regular" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
