// The open incidents, with the operator's reply and state controls.

import type { StaffIncident, UpdateIncidentRequest } from '@vaivem/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { STAFF_API_PATH } from '../../../workbenchContract';
import { describeError, useServerData, useStaffWrite } from '../api';
import { Card, Chip, EmptyState, Text, TextField } from '../appKit';
import { ActionButton } from '../controls/ActionButton';
import { QueryStatus } from '../controls/QueryStatus';
import { formatLabel } from '../labels';
import { layout } from '../layout';

export function IncidentsPanel(): ReactElement {
  const incidents = useServerData<{ items: StaffIncident[] }>(
    `${STAFF_API_PATH}/incidents?filter=open`
  );
  return (
    <>
      <QueryStatus query={incidents} />
      {incidents.data?.items.length === 0 && (
        <EmptyState
          icon={TriangleAlert}
          title="No open incidents"
          message="Report one in the app and answer it here."
        />
      )}
      {incidents.data?.items.map(incident => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </>
  );
}

interface IncidentCardProps {
  incident: StaffIncident;
}

function IncidentCard({ incident }: IncidentCardProps): ReactElement {
  const [body, setBody] = useState('');
  const write = useStaffWrite();
  const url = `/incidents/${incident.id}`;
  const title = formatLabel(incident.type);
  const replies = incident.timeline.filter(entry => entry.kind === 'reply');

  function sendReply(): void {
    write.mutate(
      { method: 'POST', url: `${url}/replies`, data: { body } },
      { onSuccess: () => setBody('') }
    );
  }

  function changeState(state: UpdateIncidentRequest['state']): void {
    write.mutate({ method: 'PATCH', url, data: { state } });
  }

  return (
    <Card role="article" aria-label={title} style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="row">{title}</Text>
          <Text variant="secondary">
            {incident.passenger?.name ?? 'Deleted account'} · Line{' '}
            {incident.lineCodes.join(', ')} · {formatLabel(incident.severity)}{' '}
            severity
          </Text>
        </View>
        <Chip
          label={formatLabel(incident.state)}
          tone={incident.isAwaitingReply ? 'warning' : 'good'}
        />
      </View>
      <Text>{incident.description}</Text>
      {replies.map(reply => (
        <Text key={reply.id} variant="secondary">
          <Text variant="label">{formatLabel(reply.authorRole)}: </Text>
          {reply.body}
        </Text>
      ))}
      <TextField
        label="Reply"
        value={body}
        onChangeText={setBody}
        onSubmitEditing={sendReply}
        error={describeError(write.error)}
      />
      <View style={layout.row}>
        <ActionButton
          label="Send reply"
          disabled={write.isPending || body.trim() === ''}
          onPress={sendReply}
        />
        {incident.state === 'open' && (
          <ActionButton
            label="Start review"
            tone="warning"
            onPress={() => changeState('in_review')}
          />
        )}
        <ActionButton
          label="Close incident"
          tone="neutral"
          onPress={() => changeState('closed')}
        />
      </View>
    </Card>
  );
}
