// A line's schedules as staff see them: departure times grouped by direction
// and calendar.

import { randomUUID } from 'node:crypto';
import {
  directionSchema,
  type Direction,
  type WeeklyService,
} from '@vaivem/shared';
import { Duration } from 'luxon';
import { groupBy, matchRecords, type KeySelector } from '../collections';
import type { ServiceContext } from '../context';
import { InvalidInputError } from '../errors';
import { runWithLock } from '../locks';
import {
  createCalendar,
  type DirectionTimetable,
  type LineTimetable,
  type Schedule,
} from './lineTimetable';
import { loadTimetable } from './loadTimetables';
import { saveTimetables } from './saveTimetables';
import { diffTimetables } from './timetableDiff';

type Departure = Pick<Schedule, 'departureSeconds' | 'calendar'>;

const DEPARTURE_KEY_SELECTORS: KeySelector<Departure>[] = [
  ({ departureSeconds, calendar }) => `${departureSeconds}|${calendar.id}`,
  ({ departureSeconds, calendar }) =>
    `${departureSeconds}|${calendar.weekdays.join()}`,
  ({ departureSeconds }) => `${departureSeconds}`,
];

function parseDepartureTime(time: string): number {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return Duration.fromObject({ hours, minutes, seconds }).as('seconds');
}

function formatDepartureTime(seconds: number): string {
  return Duration.fromObject({ seconds }).toFormat(
    seconds % 60 === 0 ? 'hh:mm' : 'hh:mm:ss'
  );
}

/** A departure that stays keeps its stop pattern; a new one gets the default. */
function replaceSchedules(
  line: LineTimetable,
  direction: Direction,
  services: WeeklyService[]
): DirectionTimetable {
  const stored = line[direction];
  const departures = services
    .filter(service => service.direction === direction)
    .flatMap(service => {
      const calendar = createCalendar(service);
      return service.departures.map(time => ({
        departureSeconds: parseDepartureTime(time),
        calendar,
      }));
    });
  if (departures.length === 0) return { ...stored, schedules: [] };

  const { defaultPattern, schedules } = stored;
  if (!defaultPattern) {
    throw InvalidInputError.fromFields({
      items: `Line ${line.code} has no ${direction} stops.`,
    });
  }
  const matches = matchRecords(departures, schedules, DEPARTURE_KEY_SELECTORS);
  return {
    ...stored,
    schedules: departures.map(departure => ({
      ...departure,
      id: matches.get(departure)?.id ?? randomUUID(),
      pattern: matches.get(departure)?.pattern ?? defaultPattern,
    })),
  };
}

export async function listWeeklyServices(
  context: ServiceContext,
  code: string
): Promise<WeeklyService[]> {
  const line = await loadTimetable(context, code);
  return directionSchema.options.flatMap(direction => {
    const groups = groupBy(
      line[direction].schedules,
      schedule => schedule.calendar.id
    );
    return [...groups.values()].map(schedules => {
      const { id, ...calendar } = schedules[0].calendar;
      const departures = schedules.map(schedule =>
        formatDepartureTime(schedule.departureSeconds)
      );
      return { direction, ...calendar, departures };
    });
  });
}

/** Replaces all of the line's services. */
export function saveWeeklyServices(
  context: ServiceContext,
  code: string,
  services: WeeklyService[]
): Promise<WeeklyService[]> {
  return runWithLock(context, 'timetable', async transaction => {
    const previous = await loadTimetable(transaction, code);
    const next = {
      ...previous,
      outbound: replaceSchedules(previous, 'outbound', services),
      return: replaceSchedules(previous, 'return', services),
    };
    await saveTimetables(transaction, [diffTimetables(previous, next)]);
    return listWeeklyServices(transaction, code);
  });
}
