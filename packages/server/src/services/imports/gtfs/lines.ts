// Builds a line from a route's trips: its default stop lists, its schedules,
// and the destination and itinerary that the board shows.

import type { Direction } from '@vaivem/shared';
import { findLargestGroup, findMaximum } from '../../collections';
import type { LineInput, StopInput } from '../../timetable/timetableInput';
import { summarizeItinerary } from '../lineText';
import { measureDistance } from '../stopTimes';
import { findCommonestTrips, isLoop, type DirectedTrip } from './directions';
import { convertToTitleCase, removeHouseNumber } from './feedText';

// Stop names are longer than the district names of a timetable sheet.
const ITINERARY_STOP_COUNT = 3;
const HEADSIGN_PREFIX = /^(?:[Tt]o|para|[Ss]entido) /;

/** A trip with the commonest stop order and, within it, the commonest times. */
function findTypicalTrip(
  trips: DirectedTrip[],
  direction: Direction
): DirectedTrip | undefined {
  const candidates = findCommonestTrips(
    trips.filter(trip => trip.direction === direction)
  );
  return findLargestGroup(candidates, trip => trip.pattern)[0];
}

/** The last stop or, on a loop, the one farthest from the start. */
function findDestinationStop(stops: StopInput[]): StopInput | undefined {
  const [firstStop] = stops;
  if (!firstStop || !isLoop(stops)) return stops.at(-1);
  return findMaximum(stops, stop => measureDistance(firstStop, stop) ?? 0);
}

function formatStopLabel(stop: StopInput | undefined): string {
  return convertToTitleCase(removeHouseNumber(stop?.name ?? ''));
}

export function buildFeedLine(
  { code, name }: Pick<LineInput, 'code' | 'name'>,
  trips: DirectedTrip[]
): LineInput {
  const outboundTrip = findTypicalTrip(trips, 'outbound');
  const returnTrip = findTypicalTrip(trips, 'return');
  const outboundStops =
    outboundTrip?.pattern.stops ?? returnTrip?.pattern.stops.toReversed() ?? [];
  const destinationLabel = formatStopLabel(findDestinationStop(outboundStops));
  const headsign = outboundTrip?.headsign.replace(HEADSIGN_PREFIX, '');

  return {
    code,
    name,
    destination: headsign ? convertToTitleCase(headsign) : destinationLabel,
    itinerarySummary: summarizeItinerary(
      outboundStops.map(formatStopLabel),
      destinationLabel,
      ITINERARY_STOP_COUNT
    ),
    defaultPatterns: {
      outbound: outboundTrip?.pattern ?? null,
      return: returnTrip?.pattern ?? null,
    },
    schedules: trips.flatMap(
      ({ id, direction, departures, calendar, pattern }) =>
        departures.map(departureSeconds => ({
          key: JSON.stringify([id, departureSeconds]),
          direction,
          departureSeconds,
          calendar,
          pattern,
        }))
    ),
  };
}
