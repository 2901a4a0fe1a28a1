// Reports a render error and offers a retry instead of a blank screen.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View style={styles.centered}>
        <EmptyState
          icon={TriangleAlert}
          tone="bad"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      </View>
    </ScreenFrame>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  centered: { flex: 1, justifyContent: 'center' },
});
