// An incident that the server has, with its live timeline, reply and close.

import { useIsFocused } from '@react-navigation/native';
import type { Incident } from '@vaivem/shared';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useKeyboardScroll } from '../../components/common/keyboard';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useSpokenMessage } from '../../components/common/useSpokenMessage';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { IncidentTimeline } from '../../components/incidents/IncidentTimeline';
import { ReplyComposer } from '../../components/incidents/ReplyComposer';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import type { ResourceState } from '../../hooks/common/useResource';
import { useIncident, useSeenMark } from '../../hooks/incidents/useIncident';
import { useIncidentReply } from '../../hooks/incidents/useIncidentReply';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { CloseIncidentButton } from './CloseIncidentButton';

interface IncidentThreadProps {
  incident: Incident;
  resource: ResourceState<Incident>;
}

function IncidentThread({
  incident,
  resource,
}: IncidentThreadProps): ReactElement {
  const { t } = useTranslation('incidents');
  const getErrorMessage = useErrorMessage();
  const pullToRefresh = usePullToRefresh(resource.refetch);
  const isMotionReduced = useReducedMotion();
  const reply = useIncidentReply(incident);
  useSeenMark(incident, useIsFocused());
  useSpokenMessage(incident.hasUnseenReply ? t('list.newReply') : null);

  const scrollRef = useRef<ScrollView>(null);
  // An unseen reply counts as a new entry, so the screen opens at it.
  const shownEntryCountRef = useRef(
    incident.hasUnseenReply ? 0 : reply.timeline.length
  );
  function scrollToLastEntry(): void {
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function scrollToNewEntry(): void {
    if (reply.timeline.length === shownEntryCountRef.current) return;
    shownEntryCountRef.current = reply.timeline.length;
    scrollToLastEntry();
  }

  const handleLayout = useKeyboardScroll(scrollToLastEntry);
  const isClosed = incident.state === 'closed';
  return (
    <>
      <ScrollContent
        ref={scrollRef}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        onLayout={handleLayout}
        onContentSizeChange={scrollToNewEntry}
      >
        <StaleBanner resource={resource} />
        <IncidentCard incident={incident} />
        <SectionHeader title={t('detail.timeline')} />
        <IncidentTimeline
          entries={reply.timeline}
          isAwaitingReply={!isClosed && incident.state !== 'answered'}
        />
        {isClosed ? (
          <Notice icon={Lock} message={t('detail.closedNote')} />
        ) : (
          <CloseIncidentButton incidentId={incident.id} />
        )}
        {isClosed && reply.body.trim() !== '' && (
          <Notice
            tone="warning"
            message={t('detail.unsentReply', { body: reply.body })}
          />
        )}
      </ScrollContent>
      {!isClosed && (
        <ReplyComposer
          body={reply.body}
          isSending={reply.isSending}
          sendError={reply.error && getErrorMessage(reply.error)}
          onChangeBody={reply.setBody}
          onSend={reply.sendReply}
        />
      )}
    </>
  );
}

interface AcceptedIncidentDetailProps {
  incidentId: string;
}

export function AcceptedIncidentDetail({
  incidentId,
}: AcceptedIncidentDetailProps): ReactElement {
  const resource = useIncident(incidentId);
  if (resource.data) {
    return <IncidentThread incident={resource.data} resource={resource} />;
  }
  return (
    <ScrollContent>
      <ResourcePlaceholder resource={resource} skeletonRowCount={3} />
    </ScrollContent>
  );
}
