// The bar that pins a screen's main actions to its bottom edge.

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';

export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View
        {...viewProps}
        style={[
          layoutStyles.column,
          layoutStyles.gutter,
          styles.content,
          style,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
}));
