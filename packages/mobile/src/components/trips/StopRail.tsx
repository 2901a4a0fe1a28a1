// One stop's piece of the vertical rail that runs through a timeline.

import type { StopProgress } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { BUS_MARKER_SIZE, BusMarker } from './BusMarker';

interface StopRailProps {
  progress: StopProgress;
  isFirst: boolean;
  isLast: boolean;
}

export function StopRail({
  progress,
  isFirst,
  isLast,
}: StopRailProps): ReactElement {
  const styles = useStyles();
  const isPassed = progress === 'passed' || progress === 'previous';
  const segmentStyle = [styles.segment, isPassed && styles.passed];

  // Recycled rows have no fixed stacking order, so both rows draw the bus that
  // straddles their border.
  return (
    <View style={styles.rail}>
      <View style={[segmentStyle, isFirst && styles.hidden]} />
      <View style={[styles.dot, isPassed && styles.passed]} />
      <View style={[segmentStyle, isLast && styles.hidden]} />
      {progress === 'previous' && !isLast && (
        <BusMarker style={styles.busBelow} />
      )}
      {progress === 'next' && !isFirst && <BusMarker style={styles.busAbove} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { alignItems: 'center', alignSelf: 'stretch', width: BUS_MARKER_SIZE },
  segment: {
    flex: 1,
    width: 4,
    marginVertical: -0.5,
    backgroundColor: colors.accent,
  },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  passed: {
    borderColor: colors.inactiveTrack,
    backgroundColor: colors.inactiveTrack,
  },
  hidden: { opacity: 0 },
  busBelow: { bottom: -BUS_MARKER_SIZE / 2 },
  busAbove: { top: -BUS_MARKER_SIZE / 2 },
}));
