// How many queued reports and drafts a sign-out would erase.

import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import {
  getReplyDraftStore,
  getReportDraftStore,
} from '../../stores/incidentDrafts';
import { useOutbox } from './useOutbox';

export function useUnsentReportCount(): number {
  const session = useSession();
  const { reports, unreadableIds } = useOutbox();
  const reportDraftCount = useStore(getReportDraftStore(session), draft =>
    draft.values ? 1 : 0
  );
  const replyDraftCount = useStore(
    getReplyDraftStore(session),
    drafts => Object.keys(drafts).length
  );
  return (
    reports.length + unreadableIds.length + reportDraftCount + replyDraftCount
  );
}
