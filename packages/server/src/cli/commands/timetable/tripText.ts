// Formats trips for the terminal, with times in the operator's zone.

import {
  getEstimatedTime,
  getStopProgress,
  type Trip,
  type TripDetail,
} from '@vaivem/shared';
import type { ServiceContext } from '../../../services/context';
import { formatDay, formatInstant, formatTime } from '../../formats';
import { formatTable } from '../../terminal';

export function formatTripCount(count: number): string {
  return count === 1 ? '1 trip' : `${count} trips`;
}

export function formatTripStatus(trip: Trip): string {
  if (trip.status === 'cancelled') return 'cancelled';
  const progress =
    trip.progress === 'in_transit'
      ? `passed stop ${trip.lastStopSequence}`
      : trip.progress;
  if (trip.status !== 'delayed') return progress;
  const delay = `delayed +${trip.delayMinutes}`;
  return trip.progress === 'scheduled' ? delay : `${delay}, ${progress}`;
}

/** Always names the date, since a command can infer it. */
function describeTrip(context: ServiceContext, trip: Trip): string {
  const { lineCode, direction, destination, scheduledDeparture } = trip;
  const when = `${formatDay(context, scheduledDeparture)} ${formatTime(context, scheduledDeparture)}`;
  const estimate =
    trip.status === 'delayed'
      ? ` (estimated ${formatTime(context, trip.estimatedDeparture)})`
      : '';
  return `Line ${lineCode}, ${when}, ${direction} to ${destination}: ${formatTripStatus(trip)}${estimate}.`;
}

export function describeTripChange(
  context: ServiceContext,
  trip: Trip,
  announcement: { title: string } | undefined
): string {
  const description = describeTrip(context, trip);
  return announcement
    ? `${description}\nPublished the announcement "${announcement.title}".`
    : description;
}

export function formatTripTable(
  context: ServiceContext,
  trips: Trip[]
): string {
  return formatTable(
    ['Day', 'Time', 'Estimate', 'Line', 'Direction', 'Destination', 'Status'],
    trips.map(trip => [
      formatInstant(context, trip.scheduledDeparture, 'ccc dd'),
      formatTime(context, trip.scheduledDeparture),
      trip.status === 'delayed'
        ? formatTime(context, trip.estimatedDeparture)
        : '',
      trip.lineCode,
      trip.direction,
      trip.destination,
      formatTripStatus(trip),
    ])
  );
}

export function formatTripDetail(
  context: ServiceContext,
  trip: TripDetail
): string {
  const table = formatTable(
    ['Stop', 'Estimate', 'Name', 'Progress'],
    trip.stops.map(stop => [
      String(stop.sequence),
      formatTime(context, getEstimatedTime(trip, stop.offsetMinutes)),
      stop.name,
      getStopProgress(trip, stop.sequence),
    ])
  );
  return `${describeTrip(context, trip)}\n${table}`;
}
