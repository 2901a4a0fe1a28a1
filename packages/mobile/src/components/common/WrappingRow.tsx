// Content with a view at its end, which moves below it when a narrow screen or
// large text leaves no room, instead of being clipped.

import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme/tokens';

interface WrappingRowProps {
  children: ReactNode;
  trailing: ReactNode;
  /** The narrowest the content gets before `trailing` wraps, at text scale 1. */
  minContentWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function WrappingRow({
  children,
  trailing,
  minContentWidth = 120,
  style,
}: WrappingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View
        style={[styles.content, { flexBasis: minContentWidth * fontScale }]}
      >
        {children}
      </View>
      {Boolean(trailing) && (
        <View style={[styles.row, styles.trailing]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  // If `content` were the only flexible item, Yoga would ignore its basis and
  // never wrap the row.
  trailing: { flexShrink: 1 },
});
