// A titled group of settings, with an optional note below it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

interface SectionProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <SectionHeader title={title} style={styles.header} />
      )}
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
  header: { marginTop: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
