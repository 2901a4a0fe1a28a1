// A screen's scrolling body, centred at a readable width.

import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        layoutStyles.column,
        layoutStyles.gutter,
        styles.content,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
