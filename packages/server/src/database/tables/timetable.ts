// Row types of the timetable tables.

import type { Direction, LineStatus, TripProgress } from '@vaivem/shared';
import type { Generated, GeneratedAlways } from 'kysely';

/** Undoing a line status or timetable change restores only its own trips. */
export type CancellationSource = 'trip_edit' | 'line_status' | 'timetable';

export interface TimetableTables {
  lines: {
    id: Generated<string>;
    code: string;
    name: string;
    destination: string;
    itinerarySummary: string;
    status: Generated<LineStatus>;
    statusNote: string | null;
    districts: string[];
    searchTerms: string;
    /** The default stop list; null for a direction that the line lacks. */
    outboundPatternId: string | null;
    returnPatternId: string | null;
    version: Generated<number>;
    archivedAt: string | null;
  };
  stops: {
    id: Generated<string>;
    lineId: string;
    direction: Direction;
    /** The GTFS `stop_id`. */
    sourceId: string | null;
    /** 2 for the second time that a loop serves the same location. */
    visitNumber: Generated<number>;
    name: string;
    street: string;
    district: string | null;
    lat: number | null;
    lng: number | null;
    archivedAt: string | null;
  };
  /** Immutable: `id` is a hash of the content. */
  stopPatterns: {
    id: string;
    stopIds: string[];
    offsetMinutes: number[];
    lastStopId: GeneratedAlways<string>;
    durationMinutes: GeneratedAlways<number>;
  };
  /** Immutable: `id` is a hash of the content. */
  calendars: {
    id: string;
    weekdays: number[];
    startDate: string | null;
    endDate: string | null;
    addedDates: string[];
    removedDates: string[];
  };
  /** A recurring departure, which yields one trip per date of its calendar. */
  schedules: {
    id: string;
    lineId: string;
    direction: Direction;
    departureSeconds: number;
    calendarId: string;
    stopPatternId: string;
    archivedAt: string | null;
  };
  daysWithoutService: {
    serviceDate: string;
    /** Null applies to every line. */
    lineId: string | null;
  };
  /** The content hash of every line that a spreadsheet has ever held. */
  importedLines: {
    id: string;
  };
  trips: {
    id: Generated<string>;
    lineId: string;
    direction: Direction;
    /** Null for a single trip that staff added. */
    scheduleId: string | null;
    serviceDate: string;
    stopPatternId: string;
    scheduledDeparture: string;
    delayMinutes: Generated<number>;
    progress: Generated<TripProgress>;
    lastStopSequence: number | null;
    cancelledBy: CancellationSource | null;
    estimatedDeparture: GeneratedAlways<string>;
    /** The instant that the board's window applies to. */
    boardTime: GeneratedAlways<string>;
    /** Staff changed it, so the timetable no longer sets its departure. */
    isEdited: Generated<boolean>;
    /** The timetable no longer has it. Stays true if staff restore it. */
    isRemoved: Generated<boolean>;
    version: Generated<number>;
    /** Set when it was removed before it reached the board. */
    archivedAt: string | null;
  };
}
