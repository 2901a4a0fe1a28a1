// The actions on the account that the passenger confirms first.

import type { SessionList } from '@vaivem/shared';
import { useApp, useSession } from '../../context/AppContext';
import {
  deleteAllSessions,
  deleteSession,
  deleteUser,
  requestDataExport,
  sessionsResource,
} from '../../services/account';

interface AccountActions {
  /** Always signs out locally. Resolves to false if the server was not told. */
  signOut(): Promise<boolean>;
  endOtherSession(sessionId: string): Promise<void>;
  endAllSessions(): Promise<void>;
  exportData(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { sessionManager } = useApp();
  const { api, cache, socket, signal, sessionId } = useSession();

  async function signOutAfter<Result>(
    sendRequest: () => Promise<Result>
  ): Promise<Result> {
    // The server closes the socket before it answers. That would look like an
    // expiry, and abort the request.
    socket.disconnect();
    try {
      const result = await sendRequest();
      await sessionManager.signOut();
      return result;
    } finally {
      if (!signal.aborted) socket.connect();
    }
  }

  return {
    signOut: () =>
      signOutAfter(() =>
        deleteSession(api, sessionId).then(
          () => true,
          () => false
        )
      ),
    async endOtherSession(otherSessionId) {
      await deleteSession(api, otherSessionId);
      cache.patchData<SessionList>(sessionsResource.key, ({ items }) => ({
        items: items.filter(({ id }) => id !== otherSessionId),
      }));
    },
    endAllSessions: () => signOutAfter(() => deleteAllSessions(api)),
    exportData: () => requestDataExport(api),
    deleteAccount: () => signOutAfter(() => deleteUser(api)),
  };
}
