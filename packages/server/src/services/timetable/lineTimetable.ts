// A line's whole timetable as an in-memory value. Every edit loads one, derives
// the next with a pure function, and passes both to `saveTimetables`.

import { hash, randomUUID } from 'node:crypto';
import type { Direction } from '@vaivem/shared';
import type { CalendarInput, StopInput } from './timetableInput';

export interface TimetableStop extends StopInput {
  id: string;
  visitNumber: number;
}

export interface StopPattern {
  id: string;
  stopIds: string[];
  offsetMinutes: number[];
}

export interface Calendar extends CalendarInput {
  id: string;
}

export interface Schedule {
  id: string;
  departureSeconds: number;
  calendar: Calendar;
  pattern: StopPattern;
}

export interface DirectionTimetable {
  /** Includes archived stops, which are those that no pattern serves. */
  stops: TimetableStop[];
  defaultPattern: StopPattern | null;
  schedules: Schedule[];
}

export interface LineTimetable extends Record<Direction, DirectionTimetable> {
  id: string;
  code: string;
  name: string;
  destination: string;
  itinerarySummary: string;
  /** 0 for a line that is not stored yet. */
  version: number;
  isArchived: boolean;
}

/** A version 8 UUID that is equal for equal `content`. */
export function createContentId(content: unknown): string {
  return hash('sha256', JSON.stringify(content)).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5'
  );
}

export function createStopPattern(
  stopIds: string[],
  offsetMinutes: number[]
): StopPattern {
  return {
    id: createContentId([stopIds, offsetMinutes]),
    stopIds,
    offsetMinutes,
  };
}

export function createCalendar(input: CalendarInput): Calendar {
  const content = {
    weekdays: [...new Set(input.weekdays)].sort(),
    startDate: input.startDate,
    endDate: input.endDate,
    addedDates: [...new Set(input.addedDates)].sort(),
    removedDates: [...new Set(input.removedDates)].sort(),
  };
  return { id: createContentId(content), ...content };
}

export function createEmptyTimetable(code: string): LineTimetable {
  return {
    id: randomUUID(),
    code,
    name: '',
    destination: '',
    itinerarySummary: '',
    version: 0,
    isArchived: true,
    outbound: { stops: [], defaultPattern: null, schedules: [] },
    return: { stops: [], defaultPattern: null, schedules: [] },
  };
}

export function clearDirection({
  stops,
}: DirectionTimetable): DirectionTimetable {
  return { stops, defaultPattern: null, schedules: [] };
}

export function archiveTimetable(line: LineTimetable): LineTimetable {
  return {
    ...line,
    isArchived: true,
    outbound: clearDirection(line.outbound),
    return: clearDirection(line.return),
  };
}

/** The distinct patterns in use, starting with the default one. */
export function listPatterns({
  defaultPattern,
  schedules,
}: DirectionTimetable): StopPattern[] {
  const patterns = schedules.map(schedule => schedule.pattern);
  if (defaultPattern) patterns.unshift(defaultPattern);
  return [...new Map(patterns.map(pattern => [pattern.id, pattern])).values()];
}

/** The default pattern's stops in route order, then the other served stops. */
export function listServedStops(
  timetable: DirectionTimetable
): TimetableStop[] {
  const servedIds = new Set(
    listPatterns(timetable).flatMap(pattern => pattern.stopIds)
  );
  const orderedIds = new Set([
    ...(timetable.defaultPattern?.stopIds ?? []),
    ...[...servedIds].sort(),
  ]);
  const stopsById = new Map(timetable.stops.map(stop => [stop.id, stop]));
  return [...orderedIds].flatMap(id => stopsById.get(id) ?? []);
}
