// The stops up to the passenger's, with the bus after the last one passed.

import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { BUS_MARKER_SIZE, BusMarker } from '../trips/BusMarker';

const DOT_SIZE = 10;
// More dots would touch each other on a phone.
const MAX_DOT_COUNT = 14;
// Keeps the bus clear of the passenger's marker.
const MAX_BUS_FRACTION = 0.9;

interface ApproachRailProps {
  /** How many stops precede the passenger's; at least 1. */
  precedingStopCount: number;
  passedStopCount: number;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function ApproachRail({
  precedingStopCount,
  passedStopCount,
}: ApproachRailProps): ReactElement {
  const styles = useStyles();
  const busPosition = toPercentage(
    Math.min(
      Math.max(0, passedStopCount - 0.5) / precedingStopCount,
      MAX_BUS_FRACTION
    )
  );
  const dotCount = precedingStopCount <= MAX_DOT_COUNT ? precedingStopCount : 1;

  return (
    <View aria-hidden style={styles.rail}>
      <View style={styles.track} />
      <View style={[styles.track, styles.passed, { width: busPosition }]} />
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < passedStopCount && styles.passed,
            { left: toPercentage(index / precedingStopCount) },
          ]}
        />
      ))}
      <BusMarker style={[styles.bus, { left: busPosition }]} />
      <View style={styles.passenger}>
        <Icon icon={UserRound} color="inverse" size={14} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    justifyContent: 'center',
    height: BUS_MARKER_SIZE,
    marginHorizontal: BUS_MARKER_SIZE / 2,
  },
  track: {
    position: 'absolute',
    width: '100%',
    height: 4,
    backgroundColor: colors.hairline,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  passed: { borderColor: colors.accent, backgroundColor: colors.accent },
  bus: { marginLeft: -BUS_MARKER_SIZE / 2 },
  passenger: {
    position: 'absolute',
    right: -BUS_MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUS_MARKER_SIZE,
    height: BUS_MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.inverseTint,
  },
}));
