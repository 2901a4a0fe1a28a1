// A label above a group of controls, with their error below.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../common/FieldError';
import { Text } from '../common/Text';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function FieldGroup({
  label,
  error,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="secondary" font="medium">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
