// An amber tint that fades from a row, so that the eye can follow a change.

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { terminalColors } from '../../theme/tokens';

export const HIGHLIGHT_DURATION_MS = 1500;

export function RowHighlight(): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withTiming(0, { duration: HIGHLIGHT_DURATION_MS })),
    [opacity]
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.tint, fadeStyle]} />;
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    inset: 0,
    backgroundColor: terminalColors.accentTint,
  },
});
