// Read marks made on this phone. They show at once, survive a restart and are
// sent when the server can be reached.

import {
  announcementReadStateSchema,
  isAnnouncementRead,
  type Announcement,
  type AnnouncementReadState,
} from '@vaivem/shared';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { mergeReadStates } from '../helpers/announcementHistory';
import { sendReadMark, sendReadThrough } from '../services/announcements';
import type { ApiClient } from '../services/apiClient';
import { isPermanentError } from '../services/apiErrors';
import type { PassengerSession } from './passengerSession';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';
import { startSyncTask } from './syncTask';

const localReadsSchema = z.object({
  /** Kept after sending, so that a slow response cannot bring a dot back. */
  readState: announcementReadStateSchema,
  unsentIds: z.array(z.string()),
  sentThroughSequence: z.number(),
});
type LocalReads = z.infer<typeof localReadsSchema>;

const EMPTY_READ_STATE: AnnouncementReadState = {
  latestSequence: 0,
  readThroughSequence: 0,
  readSequences: [],
};

/** A mark that the server will never accept must not block the others. */
function ignorePermanentError(error: unknown): void {
  if (!isPermanentError(error)) throw error;
}

class AnnouncementReads {
  readonly state: StoreApi<LocalReads>;
  private readonly requestSync: () => Promise<void>;

  constructor(session: PassengerSession) {
    this.state = createPersistedStore(
      session.storage,
      'announcementReads',
      localReadsSchema,
      { readState: EMPTY_READ_STATE, unsentIds: [], sentThroughSequence: 0 }
    );
    this.requestSync = startSyncTask(session, () =>
      this.sendMarks(session.api)
    );
  }

  recordPublication({ sequence }: Announcement): void {
    this.extendReadState({ latestSequence: sequence });
  }

  markRead({ id, sequence }: Announcement): void {
    if (isAnnouncementRead({ sequence }, this.state.getState().readState)) {
      return;
    }
    this.extendReadState(
      { latestSequence: sequence, readSequences: [sequence] },
      [id]
    );
    void this.requestSync();
  }

  markReadThrough(sequence: number): void {
    this.extendReadState({
      latestSequence: sequence,
      readThroughSequence: sequence,
    });
    void this.requestSync();
  }

  private extendReadState(
    changes: Partial<AnnouncementReadState>,
    newUnsentIds: string[] = []
  ): void {
    this.state.setState(({ readState, unsentIds }) => ({
      readState: mergeReadStates(readState, {
        ...EMPTY_READ_STATE,
        ...changes,
      }),
      unsentIds: [...unsentIds, ...newUnsentIds],
    }));
  }

  private async sendMarks(api: ApiClient): Promise<void> {
    const { readState, unsentIds, sentThroughSequence } = this.state.getState();
    const { readThroughSequence } = readState;
    if (readThroughSequence > sentThroughSequence) {
      await sendReadThrough(api, readThroughSequence).catch(
        ignorePermanentError
      );
      this.state.setState({ sentThroughSequence: readThroughSequence });
    }
    for (const id of unsentIds) {
      await sendReadMark(api, id).catch(ignorePermanentError);
      this.state.setState(state => ({
        unsentIds: state.unsentIds.filter(unsentId => unsentId !== id),
      }));
    }
  }
}

export const getAnnouncementReads = scopeToSession(
  session => new AnnouncementReads(session)
);
