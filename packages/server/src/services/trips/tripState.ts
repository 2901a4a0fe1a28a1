// Applies a staff edit to a trip's progress, delay and cancellation. The three
// are stored apart, so changing one keeps the others.

import {
  tripProgressSchema,
  type TripProgress,
  type TripStatus,
  type UpdateTripRequest,
} from '@vaivem/shared';
import type { CancellationSource } from '../../database/tables/timetable';
import { InvalidInputError } from '../errors';

interface TripPosition {
  progress: TripProgress;
  lastStopSequence: number | null;
}

interface TripState extends TripPosition {
  delayMinutes: number;
  cancelledBy: CancellationSource | null;
}

/** The progress that follows from an edit of `lastStopSequence` alone. */
function inferProgress(
  current: TripPosition,
  lastStopSequence: number | null,
  stopCount: number
): TripProgress {
  if (lastStopSequence === current.lastStopSequence) return current.progress;
  if (lastStopSequence === null) return 'scheduled';
  if (lastStopSequence === stopCount) return 'completed';
  return lastStopSequence === 1 ? 'departed' : 'in_transit';
}

/** The last passed stop that follows from an edit of the progress alone. */
function inferLastStopSequence(
  current: TripPosition,
  progress: TripProgress,
  stopCount: number
): number | null {
  if (progress === current.progress) return current.lastStopSequence;
  switch (progress) {
    case 'scheduled':
    case 'boarding':
      return null;
    case 'departed':
      return 1;
    case 'in_transit':
      return current.progress === 'completed'
        ? Math.max(1, stopCount - 1)
        : (current.lastStopSequence ?? 1);
    case 'completed':
      return stopCount;
  }
}

function resolvePosition(
  current: TripPosition,
  { status, lastStopSequence }: UpdateTripRequest,
  stopCount: number
): TripPosition {
  if (lastStopSequence && lastStopSequence > stopCount) {
    throw InvalidInputError.fromFields({
      lastStopSequence: `Must be at most ${stopCount}, the trip's last stop.`,
    });
  }

  const progress = tripProgressSchema.safeParse(status).data;
  if (!progress) {
    const sequence =
      lastStopSequence === undefined
        ? current.lastStopSequence
        : lastStopSequence;
    return {
      progress: inferProgress(current, sequence, stopCount),
      lastStopSequence: sequence,
    };
  }
  if (!lastStopSequence || progress === 'completed') {
    return {
      progress,
      lastStopSequence: inferLastStopSequence(current, progress, stopCount),
    };
  }
  if (progress === 'scheduled' || progress === 'boarding') {
    throw InvalidInputError.fromFields({
      lastStopSequence: `Must be null when status is ${progress}.`,
    });
  }
  return { progress, lastStopSequence };
}

function resolveCancellation(
  current: TripState,
  status: TripStatus | undefined
): CancellationSource | null {
  if (status === undefined) return current.cancelledBy;
  return status === 'cancelled' ? 'trip_edit' : null;
}

export function applyTripEdit(
  current: TripState,
  request: UpdateTripRequest,
  stopCount: number
): TripState {
  const next = {
    ...resolvePosition(current, request, stopCount),
    delayMinutes: request.delayMinutes ?? current.delayMinutes,
    cancelledBy: resolveCancellation(current, request.status),
  };
  if (request.status === 'delayed' && next.delayMinutes === 0) {
    throw InvalidInputError.fromFields({
      delayMinutes: 'Must be greater than 0 when status is delayed.',
    });
  }
  return next;
}
