// The passenger's reply to an incident. Its text stays a draft until the server
// has it, and sending it again after a lost response stores it once.

import { useMutation } from '@tanstack/react-query';
import type {
  CreateIncidentReplyRequest,
  Incident,
  IncidentReply,
  IncidentTimelineEntry,
} from '@vaivem/shared';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import {
  getIncidentResource,
  sendIncidentReply,
} from '../../services/incidents';
import {
  getReplyDraftStore,
  saveReplyDraft,
} from '../../stores/incidentDrafts';

interface IncidentReplyState {
  /** Includes accepted replies that the cached incident does not have yet. */
  timeline: IncidentTimelineEntry[];
  body: string;
  isSending: boolean;
  error: Error | null;
  setBody(body: string): void;
  sendReply(): void;
}

function hasReply(timeline: IncidentTimelineEntry[], id: string): boolean {
  return timeline.some(entry => entry.kind === 'reply' && entry.id === id);
}

export function useIncidentReply(incident: Incident): IncidentReplyState {
  const session = useSession();
  const draft = useStore(
    getReplyDraftStore(session),
    drafts => drafts[incident.id]
  );
  const [acceptedReplies, setAcceptedReplies] = useState<IncidentReply[]>([]);
  const request = useMutation({
    mutationFn: (reply: CreateIncidentReplyRequest) =>
      sendIncidentReply(session.api, incident.id, reply),
    onSuccess: reply => setAcceptedReplies(replies => [...replies, reply]),
    onSettled: () =>
      void session.cache.invalidate(getIncidentResource(incident.id).key),
  });

  const timeline = [
    ...incident.timeline,
    ...acceptedReplies
      .filter(reply => !hasReply(incident.timeline, reply.id))
      .map(reply => ({ ...reply, kind: 'reply' as const })),
  ];
  // True after a response, an event or a refetch, whichever comes first.
  const isDraftAccepted = draft !== undefined && hasReply(timeline, draft.id);
  useEffect(() => {
    if (isDraftAccepted) saveReplyDraft(session, incident.id, '');
  }, [incident.id, isDraftAccepted, session]);

  const isDraftSubmitted = request.variables?.id === draft?.id;
  return {
    timeline,
    body: draft?.body ?? '',
    isSending: isDraftSubmitted && request.isPending,
    error: isDraftSubmitted ? request.error : null,
    setBody: body => saveReplyDraft(session, incident.id, body),
    sendReply() {
      if (draft) request.mutate(draft);
    },
  };
}
