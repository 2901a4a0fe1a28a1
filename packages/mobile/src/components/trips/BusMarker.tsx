// The bus between two stops of a rail. It shows confirmed progress, not a position.

import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon } from '../common/Icon';

export const BUS_MARKER_SIZE = 26;

interface BusMarkerProps {
  style: StyleProp<ViewStyle>;
}

export function BusMarker({ style }: BusMarkerProps): ReactElement {
  return (
    <View style={[useStyles().marker, style]}>
      <Icon icon={BusFront} color="onAccent" size={15} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: BUS_MARKER_SIZE,
    height: BUS_MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
