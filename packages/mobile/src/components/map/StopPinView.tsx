// A stop's numbered pin. Its kinds differ in size and shape as well as colour.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PinKind } from '../../helpers/mapScene';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing, type ColorName } from '../../theme/tokens';
import { Text } from '../common/Text';

const CALLOUT_HEIGHT = 26;

const PIN_COLORS: Record<
  PinKind,
  { background: ColorName; foreground: ColorName }
> = {
  passed: { background: 'secondary', foreground: 'page' },
  upcoming: { background: 'accent', foreground: 'onAccent' },
  next: { background: 'accent', foreground: 'onAccent' },
  own: { background: 'inverseTint', foreground: 'inverse' },
};

interface StopPinViewProps {
  sequence: number;
  kind: PinKind;
  callout: string | null;
}

export function StopPinView({
  sequence,
  kind,
  callout,
}: StopPinViewProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = PIN_COLORS[kind];

  return (
    <View style={[styles.container, callout !== null && styles.balanced]}>
      {callout !== null && (
        <View style={styles.callout}>
          <Text
            variant="label"
            color="inverse"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {callout}
          </Text>
        </View>
      )}
      <View style={[styles.halo, kind === 'next' && styles.visibleHalo]}>
        <View
          style={[
            styles.pin,
            kind === 'passed' && styles.passedPin,
            kind === 'own' && styles.ownPin,
            { backgroundColor: colors[background] },
          ]}
        >
          <Text variant="label" color={foreground} allowFontScaling={false}>
            {sequence}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center' },
  // Keeps the pin at the view's centre, which the map puts on the coordinate.
  balanced: { paddingBottom: CALLOUT_HEIGHT },
  callout: {
    justifyContent: 'center',
    height: CALLOUT_HEIGHT,
    maxWidth: 220,
    paddingHorizontal: 10,
    borderRadius: radii.sm,
    backgroundColor: colors.inverseTint,
  },
  halo: { padding: 6, borderRadius: radii.full },
  visibleHalo: { backgroundColor: colors.accentHalo },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    height: 28,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.full,
  },
  passedPin: { minWidth: 24, height: 24 },
  ownPin: { borderRadius: radii.sm },
}));
