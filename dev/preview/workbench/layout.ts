// Layout styles that the workbench's views share.

import { StyleSheet } from 'react-native';
import { spacing } from './appKit';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
});
