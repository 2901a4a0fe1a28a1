// Chooses the navigator by session. Each session gets a new container, so no
// route of the previous passenger survives.

import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SessionContext, useApp } from '../context/AppContext';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useTheme } from '../theme/ThemeContext';
import type { Theme } from '../theme/tokens';
import { DeepLinkProvider } from './DeepLinkProvider';
import { PassengerNavigator } from './PassengerNavigator';
import { Stack, STACK_OPTIONS } from './Stack';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.hairline,
      notification: colors.bad,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const session = useStore(
    useApp().sessionManager.state,
    state => state.session
  );

  return (
    <DeepLinkProvider>
      <NavigationContainer
        key={session?.sessionId}
        theme={toNavigationTheme(theme)}
        documentTitle={{ enabled: false }}
      >
        {session ? (
          <SessionContext value={session}>
            <QueryClientProvider client={session.cache.queryClient}>
              <PassengerNavigator />
            </QueryClientProvider>
          </SessionContext>
        ) : (
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </Stack.Navigator>
        )}
      </NavigationContainer>
    </DeepLinkProvider>
  );
}
