// Finds the trips that can replace a cancelled one or a suspended line.

import {
  BOARD_LOOKAHEAD_MS,
  HOUR_MS,
  normalizeText,
  type Direction,
  type Line,
  type Stop,
} from '@vaivem/shared';
import {
  isBoardable,
  listStopVisits,
  type LineSchedule,
  type StopVisit,
} from './lineSchedule';

const MAX_ALTERNATIVE_COUNT = 3;
// Each candidate line costs a request on what may be a weak signal.
const MAX_OTHER_LINE_COUNT = 6;
const MAX_EARLINESS_MS = HOUR_MS;

/** The ride that the passenger can no longer take. */
export interface UnavailableRide {
  lineId: string;
  direction: Direction;
  boardingStopId: string;
  /** Where the passenger boards outbound and gets off on the return. */
  homeDistrict: string | null;
  /** When the bus was due; null for a suspended line. */
  estimatedTime: number | null;
}

function isSameDistrict(left: string | null, right: string | null): boolean {
  return (
    left !== null &&
    right !== null &&
    normalizeText(left) === normalizeText(right)
  );
}

export function listCandidateLines(
  lines: readonly Line[],
  ride: UnavailableRide
): Line[] {
  const usableLines = lines.filter(line => line.status !== 'suspended');
  const otherLines = usableLines.filter(
    line =>
      line.id !== ride.lineId &&
      line.districts.some(district =>
        isSameDistrict(district, ride.homeDistrict)
      )
  );
  return [
    ...usableLines.filter(line => line.id === ride.lineId),
    ...otherLines.slice(0, MAX_OTHER_LINE_COUNT),
  ];
}

function findBoardingStop(
  stops: Stop[],
  ride: UnavailableRide
): Stop | undefined {
  const [firstStop] = stops;
  if (firstStop?.lineId === ride.lineId) {
    return stops.find(stop => stop.id === ride.boardingStopId);
  }

  const isInHomeDistrict = (stop: Stop): boolean =>
    isSameDistrict(stop.district, ride.homeDistrict);
  if (ride.direction === 'outbound') {
    return stops.slice(0, -1).find(isInHomeDistrict);
  }
  return stops.slice(1).some(isInHomeDistrict) ? firstStop : undefined;
}

export function listAlternativeVisits(
  schedules: readonly LineSchedule[],
  ride: UnavailableRide
): StopVisit[] {
  return listStopVisits(schedules, stops => findBoardingStop(stops, ride));
}

/** The same line's trips come first, then the other lines'. */
export function selectAlternatives(
  visits: readonly StopVisit[],
  ride: UnavailableRide,
  now: number
): StopVisit[] {
  const referenceTime = Math.max(now, ride.estimatedTime ?? now);
  const usableVisits = visits.filter(
    visit =>
      isBoardable(visit, now) &&
      visit.estimatedTime >= referenceTime - MAX_EARLINESS_MS &&
      visit.estimatedTime <= referenceTime + BOARD_LOOKAHEAD_MS
  );
  return [
    ...usableVisits.filter(({ trip }) => trip.lineId === ride.lineId),
    ...usableVisits.filter(({ trip }) => trip.lineId !== ride.lineId),
  ].slice(0, MAX_ALTERNATIVE_COUNT);
}
