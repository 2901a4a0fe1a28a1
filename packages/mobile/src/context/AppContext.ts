// Provides the app-wide services, and the session below the sign-in screens.

import { createContext } from 'react';
import type { Capabilities } from '../ports/capabilities';
import type { AppServices } from '../stores/appServices';
import type { PassengerSession } from '../stores/passengerSession';
import type { SessionManager } from '../stores/sessionManager';
import { useRequiredContext } from './useRequiredContext';

export interface AppRuntime extends AppServices {
  sessionManager: SessionManager;
}

export const AppContext = createContext<AppRuntime | null>(null);
export const SessionContext = createContext<PassengerSession | null>(null);

export function useApp(): AppRuntime {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useCapabilities(): Capabilities {
  return useApp().capabilities;
}

export function useSession(): PassengerSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
