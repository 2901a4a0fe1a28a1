// Describes the operator, with the UTC offsets that the app formats times in.

import {
  DAY_MS,
  MINUTE_MS,
  type Operator,
  type UtcOffset,
} from '@vaivem/shared';
import { IANAZone } from 'luxon';
import type { ServiceContext } from '../context';

const PAST_RANGE_MS = 730 * DAY_MS;
const FUTURE_RANGE_MS = 365 * DAY_MS;
// No zone changes its offset twice within this interval.
const SAMPLE_INTERVAL_MS = 21 * DAY_MS;

/** Binary search for the first minute whose offset differs from `start`'s. */
function findTransition(zone: IANAZone, start: number, end: number): number {
  const minuteCount = (end - start) / MINUTE_MS;
  if (minuteCount <= 1) return end;
  const middle = start + Math.floor(minuteCount / 2) * MINUTE_MS;
  return zone.offset(middle) === zone.offset(start)
    ? findTransition(zone, middle, end)
    : findTransition(zone, start, middle);
}

function listUtcOffsets(
  timeZone: string,
  start: number,
  end: number
): UtcOffset[] {
  const zone = IANAZone.create(timeZone);
  const transitions = [start];
  for (let sample = start; sample < end; sample += SAMPLE_INTERVAL_MS) {
    const nextSample = sample + SAMPLE_INTERVAL_MS;
    if (zone.offset(sample) !== zone.offset(nextSample)) {
      transitions.push(findTransition(zone, sample, nextSample));
    }
  }
  return transitions.map(instant => ({
    startsAt: new Date(instant).toISOString(),
    offsetMinutes: zone.offset(instant),
  }));
}

export function getOperator({
  clock,
  operator,
}: Pick<ServiceContext, 'clock' | 'operator'>): Operator {
  const startOfUtcDay = Math.floor(clock.now().getTime() / DAY_MS) * DAY_MS;
  return {
    ...operator,
    utcOffsets: listUtcOffsets(
      operator.timeZone,
      startOfUtcDay - PAST_RANGE_MS,
      startOfUtcDay + FUTURE_RANGE_MS
    ),
  };
}
