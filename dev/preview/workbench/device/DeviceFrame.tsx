// The app in a phone or tablet bezel, scaled down to the available size.

import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  markUrl,
  radii,
  shadows,
  spacing,
  Text,
  ThemeContext,
  themes,
  Touchable,
} from '../appKit';
import { launchApp, useAppProcess } from './appProcess';

const BEZEL_WIDTH = 10;

/** In a low window the screen gets shorter before it is scaled. */
const SCREEN_SIZES = {
  phone: { width: 390, minHeight: 740, maxHeight: 844 },
  tablet: { width: 1080, minHeight: 768, maxHeight: 768 },
};

export type FormFactor = keyof typeof SCREEN_SIZES;

interface DeviceFrameProps {
  formFactor: FormFactor;
  availableSize: { width: number; height: number };
}

export function DeviceFrame({
  formFactor,
  availableSize,
}: DeviceFrameProps): ReactElement {
  const { isRunning, restartCount } = useAppProcess();
  const { width, minHeight, maxHeight } = SCREEN_SIZES[formFactor];
  const bezelSize = 2 * BEZEL_WIDTH;
  const height = Math.max(
    minHeight,
    Math.min(maxHeight, availableSize.height - bezelSize)
  );
  const scale = Math.min(
    1,
    availableSize.width / (width + bezelSize),
    availableSize.height / (height + bezelSize)
  );

  return (
    <View style={[styles.bezel, { transform: [{ scale }] }]}>
      <View style={[styles.screen, { width, height }]}>
        {isRunning ? (
          <iframe
            key={restartCount}
            title="Vaivém app"
            src="/"
            style={iframeStyle}
          />
        ) : (
          <ThemeContext value={themes.terminal}>
            <Touchable onPress={launchApp} style={styles.launcher}>
              <img src={markUrl} alt="" width={64} height={64} />
              <Text variant="control">Open Vaivém</Text>
            </Touchable>
          </ThemeContext>
        )}
      </View>
    </View>
  );
}

const iframeStyle: CSSProperties = { width: '100%', height: '100%', border: 0 };

const styles = StyleSheet.create({
  bezel: {
    position: 'absolute',
    padding: BEZEL_WIDTH,
    borderRadius: radii.xl + BEZEL_WIDTH,
    backgroundColor: themes.terminal.colors.page,
    boxShadow: shadows.floating,
  },
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
  },
  launcher: { alignItems: 'center', gap: spacing.sm },
});
