// A one-line suggestion that leads to another screen.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PromptCardProps {
  leading: ReactElement;
  message: string;
  onPress: () => void;
}

export function PromptCard({
  leading,
  message,
  onPress,
}: PromptCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        {leading}
        <Text font="medium" style={styles.message}>
          {message}
        </Text>
        <Icon icon={ChevronRight} color="secondary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
  },
  message: { flex: 1 },
});
