// The notification permission, and the way to ask for it.

import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import {
  PushRegistration,
  type PushState,
} from '../../stores/pushRegistration';
import { scopeToSession } from '../../stores/sessionScope';

interface PushPermissionControls extends PushState {
  /** Prompts if the system allows it, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
}

const getPushRegistration = scopeToSession(
  session => new PushRegistration(session, Platform.OS)
);

/** Its first use in a session starts the registration of the push token. */
export function usePushPermission(): PushPermissionControls {
  const { state, requestPermission } = getPushRegistration(useSession());
  const permission = useStore(state, current => current.permission);
  return { permission, requestPermission };
}
