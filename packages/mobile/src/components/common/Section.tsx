// A titled group of rows, with an optional note below it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} />}
      {children}
      {note !== undefined && (
        <Text variant="secondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
