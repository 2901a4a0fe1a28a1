// One trip, with controls to delay, advance, cancel and restore it.

import type { TripDetail, TripStatus, UpdateTripRequest } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDeepLink } from '../../standIns/deepLinks';
import { describeError, useStaffWrite, useTimeFormatter } from '../api';
import { Card, Chip, FieldError, LineBadge, Text, type Tone } from '../appKit';
import { ActionButton } from '../controls/ActionButton';
import { launchApp } from '../device/appProcess';
import { formatLabel } from '../labels';
import { layout } from '../layout';

const DELAY_STEP_MINUTES = 5;

const STATUS_TONES: Record<TripStatus, Tone> = {
  scheduled: 'neutral',
  boarding: 'good',
  departed: 'accent',
  in_transit: 'accent',
  completed: 'neutral',
  delayed: 'warning',
  cancelled: 'bad',
};

interface TripAction {
  label: string;
  tone: Tone;
  request: UpdateTripRequest;
}

function listActions(trip: TripDetail): TripAction[] {
  const { status, progress, delayMinutes, lastStopSequence } = trip;
  if (status === 'cancelled') {
    return [{ label: 'Restore', tone: 'good', request: { status: progress } }];
  }
  if (status === 'completed') {
    return [{ label: 'Reset', tone: 'good', request: { status: 'scheduled' } }];
  }

  const actions: TripAction[] = [
    {
      label: `Delay ${DELAY_STEP_MINUTES} min`,
      tone: 'warning',
      request: { delayMinutes: delayMinutes + DELAY_STEP_MINUTES },
    },
    {
      label: 'Advance',
      tone: 'accent',
      request:
        progress === 'scheduled'
          ? { status: 'boarding' }
          : { lastStopSequence: (lastStopSequence ?? 0) + 1 },
    },
    { label: 'Cancel', tone: 'bad', request: { status: 'cancelled' } },
  ];
  if (delayMinutes > 0) {
    actions.push({
      label: 'On time',
      tone: 'good',
      request: { delayMinutes: 0 },
    });
  }
  return actions;
}

function describePosition(trip: TripDetail): string {
  const { stops, lastStopSequence } = trip;
  const stopName = stops[(lastStopSequence ?? 1) - 1]?.name;
  if (lastStopSequence !== null) {
    return `Passed ${stopName} · ${lastStopSequence} of ${stops.length}`;
  }
  return `${trip.progress === 'boarding' ? 'Boarding at' : 'From'} ${stopName}`;
}

interface TripCardProps {
  trip: TripDetail;
}

export function TripCard({ trip }: TripCardProps): ReactElement {
  const formatTime = useTimeFormatter();
  const write = useStaffWrite();
  const delaySuffix = trip.status === 'delayed' ? ` +${trip.delayMinutes}` : '';

  function openInApp(): void {
    openDeepLink(`vaivem://trips/${trip.id}`);
    launchApp();
  }

  return (
    <Card testID={`trip-${trip.id}`} style={layout.stack}>
      <View style={layout.row}>
        <Text variant="mono">{formatTime(trip.estimatedDeparture)}</Text>
        <View style={styles.badge}>
          <LineBadge code={trip.lineCode} />
        </View>
        <Text variant="secondary" style={layout.fill}>
          {describePosition(trip)}
        </Text>
        <Chip
          label={formatLabel(trip.status) + delaySuffix}
          tone={STATUS_TONES[trip.status]}
        />
      </View>
      <View style={layout.row}>
        <View style={[layout.row, layout.fill]}>
          {listActions(trip).map(({ label, tone, request }) => (
            <ActionButton
              key={label}
              label={label}
              tone={tone}
              disabled={write.isPending}
              onPress={() =>
                write.mutate({
                  method: 'PATCH',
                  url: `/trips/${trip.id}`,
                  data: request,
                })
              }
            />
          ))}
        </View>
        <ActionButton label="Open in app" tone="neutral" onPress={openInApp} />
      </View>
      <FieldError message={describeError(write.error)} />
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '38%' } });
