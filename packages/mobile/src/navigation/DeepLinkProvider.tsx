import type { ReactNode } from 'react';

export function DeepLinkProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}

export function useDeepLinkNavigation(): void {}
