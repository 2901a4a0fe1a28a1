// Finds the one trip that a line code and a time name.

import type { Direction, Trip } from '@vaivem/shared';
import type { ServiceContext } from '../../../services/context';
import { InvalidInputError, NotFoundError } from '../../../services/errors';
import { searchTrips } from '../../../services/trips/trips';
import { formatDay, formatShortId, formatTime } from '../../formats';
import { parseDeparture } from './arguments';
import { formatTripStatus } from './tripText';

const MAX_SUGGESTION_COUNT = 6;

export interface TripOptions {
  date?: string;
  direction?: Direction;
  id?: string;
}

function suggestDepartures(
  context: ServiceContext,
  dayTrips: Trip[],
  requestedDeparture: string
): string {
  if (dayTrips.length === 0) return 'It has none on that day; see --date.';
  const getDistance = (trip: Trip): number =>
    Math.abs(
      Date.parse(trip.scheduledDeparture) - Date.parse(requestedDeparture)
    );
  const departures = dayTrips
    .toSorted((left, right) => getDistance(left) - getDistance(right))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(
      trip =>
        `${formatTime(context, trip.scheduledDeparture)} ${trip.direction}`
    );
  return `Nearest scheduled times: ${departures.sort().join(', ')}.`;
}

/** One line per trip, starting with the option that selects it. */
function listSelectingOptions(trips: Trip[]): string {
  const directions = new Set(trips.map(trip => trip.direction));
  return trips
    .map(trip => {
      const option =
        directions.size === trips.length
          ? `--direction ${trip.direction}`
          : `--id ${formatShortId(trip.id)}`;
      return `  ${option}: ${trip.direction} to ${trip.destination}, ${formatTripStatus(trip)}`;
    })
    .join('\n');
}

export async function findTrip(
  context: ServiceContext,
  lineCode: string,
  time: string,
  { date, direction, id }: TripOptions
): Promise<Trip> {
  const departure = parseDeparture(context, time, date);
  const dayTrips = await searchTrips(context, {
    lineCode,
    direction,
    date: departure.toFormat('yyyy-MM-dd'),
  });
  const instant = departure.toJSDate().toISOString();
  const clockTime = formatTime(context, instant);
  const when = `at ${clockTime} on ${formatDay(context, instant)}`;

  const candidates = dayTrips.filter(
    trip => formatTime(context, trip.scheduledDeparture) === clockTime
  );
  if (candidates.length === 0) {
    const subject = direction ? `${direction} trip` : 'trip';
    throw new NotFoundError(
      `Line ${lineCode} has no ${subject} ${when}. ${suggestDepartures(context, dayTrips, instant)}`
    );
  }

  const matches = candidates.filter(trip => trip.id.startsWith(id ?? ''));
  const [trip] = matches;
  if (!trip) {
    throw new NotFoundError(
      `No trip of line ${lineCode} ${when} has the id ${id}.`
    );
  }
  if (matches.length > 1) {
    throw new InvalidInputError(
      `Line ${lineCode} has ${matches.length} trips ${when}. Add one of:\n${listSelectingOptions(matches)}`
    );
  }
  return trip;
}
