// Brief confirmations above the tab bar, with an optional action.

import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { ThemeContext } from '../../theme/ThemeContext';
import {
  radii,
  shadows,
  sizes,
  spacing,
  terminalColors,
  themes,
} from '../../theme/tokens';
import { Button } from './Button';
import { useKeyboardHeight } from './keyboard';
import { Text } from './Text';
import { speakMessage } from './useSpokenMessage';

const DEFAULT_DURATION_MS = 3500;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const clearanceStore = createStore(() => 0);

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.durationMs ?? DEFAULT_DURATION_MS,
  });
  speakMessage(content.message);
}

/** Raises toasts by `height`, so that they do not cover a floating button. */
export function useToastClearance(height: number): void {
  useEffect(() => {
    clearanceStore.setState(height);
    return () => clearanceStore.setState(0);
  }, [height]);
}

function renderToast({
  isVisible,
  props,
}: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library only moves a hidden toast off screen, where a screen reader
  // could still activate its action.
  if (!isVisible) return null;
  const { message, action } = props;

  return (
    <ThemeContext value={themes.dark}>
      <View role="status" style={styles.toast}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useStore(clearanceStore);
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardHeight();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + keyboardHeight + BOTTOM_OFFSET + clearance}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: terminalColors.outline,
    borderRadius: radii.md,
    backgroundColor: terminalColors.page,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
