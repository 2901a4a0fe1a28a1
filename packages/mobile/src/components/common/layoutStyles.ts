// Layout styles that screens share.

import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  /** The side margins of a screen's content. */
  gutter: { paddingHorizontal: spacing.lg },
  /** Centres content at a readable width on tablets. */
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
});
