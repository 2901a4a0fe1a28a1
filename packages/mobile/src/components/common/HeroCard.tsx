// The near-black card. Its children take the terminal theme, whose accent is amber.

import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ThemeContext } from '../../theme/ThemeContext';
import { radii, spacing, terminalColors, themes } from '../../theme/tokens';

export function HeroCard({
  style,
  children,
  ...viewProps
}: ViewProps): ReactElement {
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={terminalColors.page} />
              <Stop offset="1" stopColor={terminalColors.inset} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeContext value={themes.terminal}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: terminalColors.outline,
    borderRadius: radii.xl,
    backgroundColor: terminalColors.page,
  },
});
