// The root component. An entry point passes in everything that needs a phone.

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastHost } from './src/components/common/Toast';
import { AppProviders } from './src/context/AppProviders';
import { useAppRuntime } from './src/hooks/common/useAppRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Capabilities } from './src/ports/capabilities';

interface AppProps {
  capabilities: Capabilities;
}

export function App({ capabilities }: AppProps): ReactElement | null {
  const runtime = useAppRuntime(capabilities);
  if (!runtime) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders runtime={runtime}>
          <ErrorBoundary
            onError={error => capabilities.crashReporter.captureError(error)}
          >
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
