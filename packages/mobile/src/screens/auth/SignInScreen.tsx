// The first screen: the brand panel above the form, or beside it on a tablet.

import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHero } from '../../components/auth/BrandHero';
import { useKeyboardScroll } from '../../components/common/keyboard';
import { useIsTwoPane } from '../../hooks/common/useIsTwoPane';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing, terminalColors } from '../../theme/tokens';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsTwoPane();
  const scrollRef = useRef<ScrollView>(null);

  // Brings "Send code" above the keyboard along with the field.
  const handleLayout = useKeyboardScroll(() =>
    scrollRef.current?.scrollToEnd()
  );

  // On a phone the panel extends under the status bar.
  const heroStyle = isWide
    ? styles.sideHero
    : [styles.topHero, { paddingTop: insets.top + spacing.lg }];
  const safeAreaPadding = {
    paddingTop: isWide ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && !isWide && <StatusBar barStyle="light-content" />}
      <ScrollView
        ref={scrollRef}
        onLayout={handleLayout}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.panes,
          safeAreaPadding,
        ]}
      >
        <BrandHero style={heroStyle} />
        <View style={isWide && styles.formPane}>
          <SignInForm />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  panes: { flexDirection: 'row' },
  // The outlines separate the panel from the dark theme's page.
  topHero: {
    flexGrow: 1,
    borderBottomWidth: 1,
    borderColor: terminalColors.outline,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  sideHero: {
    flex: 1,
    margin: spacing.lg,
    marginRight: 0,
    borderWidth: 1,
    borderColor: terminalColors.outline,
    padding: spacing.xxl,
  },
  formPane: { flex: 1, justifyContent: 'center' },
}));
