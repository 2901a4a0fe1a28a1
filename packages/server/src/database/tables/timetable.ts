// Row types of the timetable tables.

import type { Direction, LineStatus, TripProgress } from '@vaivem/shared';
import type { Generated } from 'kysely';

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
    version: Generated<number>;
    archivedAt: string | null;
  };
  stops: {
    id: Generated<string>;
    lineId: string;
    direction: Direction;
    name: string;
    street: string;
    district: string | null;
    lat: number | null;
    lng: number | null;
    archivedAt: string | null;
  };
  stopPatterns: {
    id: Generated<string>;
    stopIds: string[];
    offsetMinutes: number[];
  };
  trips: {
    id: Generated<string>;
    lineId: string;
    direction: Direction;
    stopPatternId: string;
    scheduledDeparture: string;
    delayMinutes: Generated<number>;
    progress: Generated<TripProgress>;
    isCancelled: Generated<boolean>;
    lastStopSequence: number | null;
    version: Generated<number>;
    archivedAt: string | null;
  };
}
