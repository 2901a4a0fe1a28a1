// How many queued or drafted reports a sign-out would erase.

import { useStore } from 'zustand';
import { useSession } from '../context/AppContext';
import { getReportDraftStore } from '../stores/incidentDrafts';
import { useOutbox } from './useOutbox';

export function useUnsentReportCount(): number {
  const draftCount = useStore(getReportDraftStore(useSession()), draft =>
    draft.values ? 1 : 0
  );
  return useOutbox().reports.length + draftCount;
}
