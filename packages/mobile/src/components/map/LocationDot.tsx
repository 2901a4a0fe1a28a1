// The passenger's approximate position on the map.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

export function LocationDot(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="location-dot" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: 12,
    borderRadius: radii.full,
    backgroundColor: colors.accentHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
