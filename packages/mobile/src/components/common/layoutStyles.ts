// Layout styles that screens share.

import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  /**
   * For the item with a `flexBasis` in a wrapping row. Yoga ignores the basis
   * of a row's only flexible item if it can both grow and shrink, so that row
   * would never wrap.
   */
  wrappingItem: { flexGrow: 1, maxWidth: '100%' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  /** The side margins of a screen's content. */
  gutter: { paddingHorizontal: spacing.lg },
  /** Centres content at a readable width on tablets. */
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
});
