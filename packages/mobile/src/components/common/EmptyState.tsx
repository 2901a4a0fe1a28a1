// Says why there is nothing to show, and what to do next.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="row" style={[styles.text, styles.spaced]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="tinted" style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  spaced: { marginTop: spacing.sm },
});
