// The format-independent timetable that the GTFS and spreadsheet readers
// produce and that `importTimetable` stores.

import type { Direction } from '@vaivem/shared';

export interface StopInput {
  /** The stored stop that this is, for a source that knows it. */
  id?: string;
  /** The source's own stable id (GTFS `stop_id`); null when it has none. */
  sourceId: string | null;
  name: string;
  street: string;
  district: string | null;
  lat: number | null;
  lng: number | null;
}

/** Stops in route order. A loop lists the same stop more than once. */
export interface StopPatternInput {
  stops: StopInput[];
  /** Parallel to `stops`: whole, non-decreasing minutes after the departure. */
  offsetMinutes: number[];
}

/** Dates are `YYYY-MM-DD` in the operator's zone. */
export interface CalendarInput {
  /** ISO weekdays: 1 is Monday, 7 is Sunday. */
  weekdays: number[];
  /** Inclusive bounds for `weekdays`; null is unbounded. */
  startDate: string | null;
  endDate: string | null;
  addedDates: string[];
  removedDates: string[];
}

/** One recurring departure, which yields one trip per service date. */
export interface ScheduleInput {
  /** Unique within the line and direction, and stable across imports. */
  key: string;
  direction: Direction;
  /** Seconds after noon minus 12 h on the service date; can exceed 24 h. */
  departureSeconds: number;
  /** Schedules share `calendar` and `pattern` objects where they are equal. */
  calendar: CalendarInput;
  pattern: StopPatternInput;
}

export interface LineInput {
  code: string;
  name: string;
  destination: string;
  itinerarySummary: string;
  /**
   * Null leaves the stored direction untouched. A pattern without stops says
   * that the line does not run in that direction.
   */
  defaultPatterns: Record<Direction, StopPatternInput | null>;
  schedules: ScheduleInput[];
}
