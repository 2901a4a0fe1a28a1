// Holds the last link or notification tap until a passenger can open it, which
// may be only after sign-in and profile setup.

import { useNavigation, type NavigationAction } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useCapabilities, useSession } from '../context/AppContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { parseDeepLink } from './deepLinks';

interface PendingLink {
  action: NavigationAction | null;
}

const PendingLinkContext = createContext<StoreApi<PendingLink> | null>(null);

interface DeepLinkProviderProps {
  children: ReactNode;
}

export function DeepLinkProvider({
  children,
}: DeepLinkProviderProps): ReactElement {
  const { deepLinks, push, crashReporter } = useCapabilities();
  const [store] = useState(() =>
    createStore<PendingLink>(() => ({ action: null }))
  );

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const action = url && parseDeepLink(url);
      if (action) store.setState({ action });
    }

    deepLinks
      .getInitialUrl()
      .then(receiveUrl, (error: unknown) => crashReporter.captureError(error));
    const unsubscribeFromLinks = deepLinks.subscribe(receiveUrl);
    const unsubscribeFromTaps = push?.onOpen(announcementId =>
      receiveUrl(`vaivem://announcements/${announcementId}`)
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps?.();
    };
  }, [deepLinks, push, crashReporter, store]);

  return <PendingLinkContext value={store}>{children}</PendingLinkContext>;
}

/** Opens the pending link. For a screen of the signed-in stack. */
export function useDeepLinkNavigation(): void {
  const navigation = useNavigation();
  const store = useRequiredContext(PendingLinkContext, 'PendingLinkContext');
  const { action } = useStore(store);
  const isSessionConfirmed = useStore(
    useSession().socket.state,
    socket => socket.status === 'live'
  );

  useEffect(() => {
    if (action) navigation.dispatch(action);
  }, [action, navigation]);

  // The server may yet refuse the session; the link must then outlive it.
  useEffect(() => {
    if (action && isSessionConfirmed) store.setState({ action: null });
  }, [action, isSessionConfirmed, store]);
}
