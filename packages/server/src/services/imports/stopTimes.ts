// Stop time rules that GTFS feeds and timetable sheets have in common. Times
// are seconds after the start of the service day.

import type { StopInput, StopPatternInput } from '../timetable/timetableInput';

export interface StopVisit {
  stop: StopInput;
  /** Null when the source gives no time. */
  seconds: number | null;
}

/** A timed stop, with its distance along the trip. */
interface Timepoint {
  index: number;
  meters: number;
  seconds: number;
}

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

const MAX_MIDNIGHT_GAP_SECONDS = 6 * HOUR_SECONDS;
const METERS_PER_DEGREE = 111_195;
const UNMAPPED_SEGMENT_METERS = 500;
// 20 km/h, a bus in city traffic.
const DEFAULT_SECONDS_PER_METER = 0.18;

/**
 * Moves `seconds` to the next day when it follows `previousSeconds` across
 * midnight, as 00:12 follows 23:58. Any other earlier time is left as it is.
 */
export function resolveMidnight(
  seconds: number,
  previousSeconds: number
): number {
  const gapSeconds = seconds + DAY_SECONDS - previousSeconds;
  return gapSeconds >= 0 && gapSeconds <= MAX_MIDNIGHT_GAP_SECONDS
    ? seconds + DAY_SECONDS
    : seconds;
}

/** Equirectangular distance in meters; null when a stop has no position. */
export function measureDistance(from: StopInput, to: StopInput): number | null {
  if (from.lat === null || from.lng === null) return null;
  if (to.lat === null || to.lng === null) return null;
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return (
    METERS_PER_DEGREE *
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale)
  );
}

/** Strictly increasing, so that interpolation never divides by zero. */
function addCumulativeDistances(
  visits: StopVisit[]
): (StopVisit & { index: number; meters: number })[] {
  let meters = 0;
  return visits.map((visit, index) => {
    const previousStop = visits[index - 1]?.stop;
    if (previousStop) {
      const distance = measureDistance(previousStop, visit.stop);
      meters += Math.max(1, distance ?? UNMAPPED_SEGMENT_METERS);
    }
    return { stop: visit.stop, seconds: visit.seconds, index, meters };
  });
}

function estimateSeconds(
  meters: number,
  previous: Timepoint | undefined,
  next: Timepoint | undefined
): number {
  const anchor = previous ?? next ?? { meters: 0, seconds: 0 };
  const secondsPerMeter =
    previous && next
      ? (next.seconds - previous.seconds) / (next.meters - previous.meters)
      : DEFAULT_SECONDS_PER_METER;
  return anchor.seconds + (meters - anchor.meters) * secondsPerMeter;
}

/**
 * The times in `visits` must not decrease. A missing time is interpolated by
 * distance between its timed neighbours, or extrapolated at either end.
 */
export function buildStopPattern(visits: StopVisit[]): StopPatternInput {
  const points = addCumulativeDistances(visits);
  const timepoints = points.filter(
    (point): point is StopVisit & Timepoint => point.seconds !== null
  );
  const times = points.map(
    ({ index, meters, seconds }) =>
      seconds ??
      estimateSeconds(
        meters,
        timepoints.findLast(timepoint => timepoint.index < index),
        timepoints.find(timepoint => timepoint.index > index)
      )
  );
  const [departureSeconds = 0] = times;
  return {
    stops: visits.map(visit => visit.stop),
    offsetMinutes: times.map(seconds =>
      Math.round((seconds - departureSeconds) / 60)
    ),
  };
}
