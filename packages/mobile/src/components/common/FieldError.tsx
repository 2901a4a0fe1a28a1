// An error beside its field, announced by screen readers.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useSpokenMessage } from './useSpokenMessage';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useSpokenMessage(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={TriangleAlert} color="bad" size={15} />
      <Text variant="secondary" color="bad" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flexShrink: 1 },
});
