// A screen's page: it keeps content clear of the status bar, notches and keyboard.

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';

interface ScreenFrameProps {
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  hasTabBar = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };

  // Edge-to-edge Android does not resize the window for the keyboard either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-padding.paddingBottom}
      style={styles.page}
    >
      <View style={[styles.page, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
