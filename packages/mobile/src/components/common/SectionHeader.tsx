// The small upper-case heading above a group of rows.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  action,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <WrappingRow trailing={action} style={style}>
      <Text
        role="heading"
        variant="label"
        color="secondary"
        style={styles.title}
      >
        {title}
      </Text>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  title: { letterSpacing: 0.5, textTransform: 'uppercase' },
});
