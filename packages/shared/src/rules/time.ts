// Wall-clock time in the operator's zone, computed from the server's UTC
// offsets. Instants in all rules are epoch milliseconds.

import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { UtcOffset } from '../schemas/operator';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getUtcOffsetMinutes(
  instant: number,
  utcOffsets: readonly UtcOffset[]
): number {
  const startedOffsets = utcOffsets.filter(
    offset => Date.parse(offset.startsAt) <= instant
  );
  return (startedOffsets.at(-1) ?? utcOffsets[0])?.offsetMinutes ?? 0;
}

/**
 * A UTC-mode Dayjs whose fields read as the operator's wall clock. It is for
 * formatting only: its epoch value is shifted by the offset.
 */
export function getWallClock(
  instant: number,
  utcOffsets: readonly UtcOffset[]
): Dayjs {
  return dayjs
    .utc(instant)
    .add(getUtcOffsetMinutes(instant, utcOffsets), 'minute');
}

/** The operator's calendar day at `instant`, counted from 1970-01-01. */
export function getDayNumber(
  instant: number,
  utcOffsets: readonly UtcOffset[]
): number {
  const offsetMs = getUtcOffsetMinutes(instant, utcOffsets) * MINUTE_MS;
  return Math.floor((instant + offsetMs) / DAY_MS);
}
