// Which version of each incident the passenger has seen, kept until the server
// has it, so that a reply read offline leaves the tab badge at once.

import { versionSchema, type Incident } from '@vaivem/shared';
import { z } from 'zod';
import { isPermanentError } from '../services/apiErrors';
import { cacheIncident, sendSeenMark } from '../services/incidents';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';
import { startSyncTask } from './syncTask';

export const getSeenMarks = scopeToSession(session => {
  const pendingVersions = createPersistedStore(
    session.storage,
    'incidentSeenMarks',
    z.record(z.string(), versionSchema),
    {}
  );

  async function sendMark(id: string, version: number): Promise<void> {
    try {
      cacheIncident(
        session.cache,
        await sendSeenMark(session.api, id, version)
      );
    } catch (error) {
      if (!isPermanentError(error)) throw error;
    }
    const { [id]: latestVersion, ...otherVersions } =
      pendingVersions.getState();
    if (latestVersion === version) {
      pendingVersions.setState(otherVersions, true);
    }
  }

  const flushMarks = startSyncTask(session, async () => {
    for (const [id, version] of Object.entries(pendingVersions.getState())) {
      await sendMark(id, version);
    }
  });

  function markSeen({ id, version }: Pick<Incident, 'id' | 'version'>): void {
    pendingVersions.setState({ [id]: version });
    void flushMarks();
  }

  return { pendingVersions, markSeen };
});
