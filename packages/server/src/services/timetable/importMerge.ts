// Merges one imported line into its stored timetable.

import type { Direction } from '@vaivem/shared';
import { memoize } from '../collections';
import {
  clearDirection,
  createCalendar,
  createContentId,
  type DirectionTimetable,
  type LineTimetable,
  type Schedule,
} from './lineTimetable';
import { resolveStops } from './stopResolution';
import type { LineInput } from './timetableInput';

interface MergedDirection {
  timetable: DirectionTimetable;
  /** Whether the input covers at least as many weekdays as it leaves alone. */
  isMainService: boolean;
}

function collectWeekdays(schedules: Schedule[]): Set<number> {
  return new Set(schedules.flatMap(schedule => schedule.calendar.weekdays));
}

/** The stored schedules, reduced to the weekdays that `imported` leaves out. */
function retainOtherWeekdays(
  stored: Schedule[],
  imported: Schedule[]
): Schedule[] {
  const importedIds = new Set(imported.map(schedule => schedule.id));
  const importedWeekdays = collectWeekdays(imported);
  return stored.flatMap(schedule => {
    if (importedIds.has(schedule.id)) return [];
    const { calendar } = schedule;
    const weekdays = calendar.weekdays.filter(
      day => !importedWeekdays.has(day)
    );
    if (weekdays.length === calendar.weekdays.length) return schedule;
    if (weekdays.length === 0) return [];
    return { ...schedule, calendar: createCalendar({ ...calendar, weekdays }) };
  });
}

function mergeDirection(
  line: LineTimetable,
  input: LineInput,
  direction: Direction,
  isPartial: boolean
): MergedDirection {
  const stored = line[direction];
  const defaultPattern = input.defaultPatterns[direction];
  if (!defaultPattern) return { timetable: stored, isMainService: false };
  if (defaultPattern.stops.length === 0) {
    return { timetable: clearDirection(stored), isMainService: true };
  }

  const scheduleInputs = input.schedules.filter(
    schedule => schedule.direction === direction
  );
  const { stops, getPattern } = resolveStops(stored, {
    defaultPattern,
    otherPatterns: scheduleInputs.map(schedule => schedule.pattern),
    keepsBlankFields: isPartial,
  });
  const getCalendar = memoize(createCalendar);
  const imported = scheduleInputs.map(schedule => ({
    id: createContentId([line.id, direction, schedule.key]),
    departureSeconds: schedule.departureSeconds,
    calendar: getCalendar(schedule.calendar),
    pattern: getPattern(schedule.pattern),
  }));
  const retained = isPartial
    ? retainOtherWeekdays(stored.schedules, imported)
    : [];

  const isMainService =
    collectWeekdays(imported).size >= collectWeekdays(retained).size;
  return {
    isMainService,
    timetable: {
      stops,
      defaultPattern: isMainService
        ? getPattern(defaultPattern)
        : stored.defaultPattern,
      schedules: [...imported, ...retained],
    },
  };
}

/**
 * With `isPartial`, the input replaces only the weekdays that it lists, and only
 * the main outbound service sets the line's name, destination and itinerary.
 */
export function mergeImportedLine(
  line: LineTimetable,
  input: LineInput,
  isPartial: boolean
): LineTimetable {
  const outbound = mergeDirection(line, input, 'outbound', isPartial);
  const keepsDetails =
    isPartial &&
    !outbound.isMainService &&
    line.outbound.defaultPattern !== null;
  const { name, destination, itinerarySummary } = keepsDetails ? line : input;
  return {
    ...line,
    name,
    destination,
    itinerarySummary,
    isArchived: false,
    outbound: outbound.timetable,
    return: mergeDirection(line, input, 'return', isPartial).timetable,
  };
}
