// Decides which of a route's trips are outbound and which are the return.

import type { Direction } from '@vaivem/shared';
import { findLargestGroup, findMaximum } from '../../collections';
import type { StopInput } from '../../timetable/timetableInput';
import { measureDistance } from '../stopTimes';
import type { FeedTrip } from './trips';

export interface DirectedTrip extends FeedTrip {
  direction: Direction;
}

const OPPOSITE_DIRECTION = { outbound: 'return', return: 'outbound' } as const;

export function isLoop(stops: StopInput[]): boolean {
  return stops[0] === stops.at(-1);
}

/** The trips that share the most frequent stop order. */
export function findCommonestTrips<Trip extends FeedTrip>(
  trips: Trip[]
): Trip[] {
  return findLargestGroup(trips, trip =>
    trip.pattern.stops.map(stop => stop.sourceId).join('\n')
  );
}

/**
 * The stop of `referenceStops` that corresponds to `stop`. The two sides of a
 * street are usually separate stops, so the name and the distance count too.
 */
function findCounterpart(
  stop: StopInput,
  referenceStops: StopInput[]
): StopInput | undefined {
  if (referenceStops.includes(stop)) return stop;
  return (
    referenceStops.find(candidate => candidate.name === stop.name) ??
    findMaximum(
      referenceStops.filter(
        candidate => measureDistance(stop, candidate) !== null
      ),
      candidate => -(measureDistance(stop, candidate) ?? Infinity)
    )
  );
}

/** True when more steps of `stops` go back along `referenceStops` than forward. */
function isReverseOrder(
  stops: StopInput[],
  referenceStops: StopInput[]
): boolean {
  let previousIndex: number | undefined;
  let netForwardSteps = 0;
  for (const stop of stops) {
    const counterpart = findCounterpart(stop, referenceStops);
    if (!counterpart) continue;
    // Where the reference visits a stop twice, the visit ahead is the match.
    const index = Math.max(
      referenceStops.indexOf(counterpart, previousIndex),
      referenceStops.indexOf(counterpart)
    );
    netForwardSteps += Math.sign(index - (previousIndex ?? index));
    previousIndex = index;
  }
  return netForwardSteps < 0;
}

/**
 * A trip without a direction is compared with the route's commonest stop
 * order, taken from the trips that have a direction if there are any.
 */
export function assignDirections(
  trips: FeedTrip[],
  swapDirections: boolean
): DirectedTrip[] {
  const directedTrips = trips.filter(trip => trip.direction !== null);
  const [reference] = findCommonestTrips(
    directedTrips.length > 0 ? directedTrips : trips
  );
  const referenceDirection = reference?.direction ?? 'outbound';

  function inferDirection(stops: StopInput[]): Direction {
    return isReverseOrder(stops, reference?.pattern.stops ?? [])
      ? OPPOSITE_DIRECTION[referenceDirection]
      : referenceDirection;
  }

  return trips.map(trip => {
    const { stops } = trip.pattern;
    if (!trip.direction && isLoop(stops)) {
      return { ...trip, direction: 'outbound' };
    }
    const direction = trip.direction ?? inferDirection(stops);
    return {
      ...trip,
      direction: swapDirections ? OPPOSITE_DIRECTION[direction] : direction,
    };
  });
}
