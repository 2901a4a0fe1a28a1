// Reads a feed's service calendars and checks its time zone.

import { DAY_MS } from '@vaivem/shared';
import { DateTime, IANAZone } from 'luxon';
import type { ServiceContext } from '../../context';
import { InvalidInputError } from '../../errors';
import type { CalendarInput } from '../../timetable/timetableInput';
import {
  readRowsById,
  WEEKDAY_COLUMNS,
  type Feed,
  type FeedRow,
} from './feedTables';

const COMPARED_DAY_COUNT = 366;
const EXCEPTION_ADDED = '1';
const EXCEPTION_REMOVED = '2';

/** Refuses a zone whose offset differs from the operator's in the next year. */
export async function checkFeedTimeZone(
  { clock, operator }: Pick<ServiceContext, 'clock' | 'operator'>,
  feed: Feed
): Promise<void> {
  const agencies = await feed.readTable('agency.txt');
  if (agencies.length === 0) {
    throw new InvalidInputError('agency.txt has no rows.');
  }

  const operatorZone = IANAZone.create(operator.timeZone);
  const instants = Array.from(
    { length: COMPARED_DAY_COUNT },
    (_, dayIndex) => clock.now().getTime() + dayIndex * DAY_MS
  );
  for (const zoneName of new Set(agencies.map(row => row.agency_timezone))) {
    if (zoneName === operator.timeZone) continue;
    const zone = IANAZone.create(zoneName);
    if (!zone.isValid) {
      throw new InvalidInputError(
        `agency.txt: agency_timezone "${zoneName}" is not an IANA time zone.`
      );
    }
    if (
      instants.some(
        instant => zone.offset(instant) !== operatorZone.offset(instant)
      )
    ) {
      throw new InvalidInputError(
        `The feed's time zone, ${zoneName}, has other UTC offsets than OPERATOR_TIME_ZONE (${operator.timeZone}). If the feed is right, set OPERATOR_TIME_ZONE=${zoneName} for the server and for ops.`
      );
    }
  }
}

function parseFeedDate(text: string, location: string): string {
  const date = /^[1-9]\d{7}$/.test(text)
    ? DateTime.fromISO(text, { zone: 'utc' }).toISODate()
    : null;
  if (!date) {
    throw new InvalidInputError(
      `${location}: "${text}" is not a date in the form YYYYMMDD.`
    );
  }
  return date;
}

function parseCalendar(row: FeedRow<'calendar.txt'>): CalendarInput {
  const location = `calendar.txt, service_id "${row.service_id}"`;
  const weekdays = WEEKDAY_COLUMNS.flatMap((column, index) => {
    if (row[column] === '1') return index + 1;
    if (row[column] === '0' || row[column] === '') return [];
    throw new InvalidInputError(
      `${location}: ${column} is "${row[column]}" instead of 0 or 1.`
    );
  });
  return {
    weekdays,
    startDate: parseFeedDate(row.start_date, location),
    endDate: parseFeedDate(row.end_date, location),
    addedDates: [],
    removedDates: [],
  };
}

export async function readCalendars(feed: Feed): Promise<{
  calendarById: Map<string, CalendarInput>;
  warnings: string[];
}> {
  const calendarById = new Map<string, CalendarInput>();
  for (const [id, row] of await readRowsById(
    feed,
    'calendar.txt',
    'service_id'
  )) {
    calendarById.set(id, parseCalendar(row));
  }

  for (const row of await feed.readTable('calendar_dates.txt')) {
    const location = `calendar_dates.txt, service_id "${row.service_id}"`;
    const date = parseFeedDate(row.date, location);
    const calendar = calendarById.get(row.service_id) ?? {
      weekdays: [],
      startDate: null,
      endDate: null,
      addedDates: [],
      removedDates: [],
    };
    calendarById.set(row.service_id, calendar);
    if (row.exception_type === EXCEPTION_ADDED) {
      calendar.addedDates.push(date);
    } else if (row.exception_type === EXCEPTION_REMOVED) {
      calendar.removedDates.push(date);
    } else {
      throw new InvalidInputError(
        `${location}: exception_type is "${row.exception_type}" instead of 1 or 2.`
      );
    }
  }

  const warnings: string[] = [];
  for (const [id, calendar] of calendarById) {
    const addedDates = new Set(calendar.addedDates);
    calendar.removedDates = [...new Set(calendar.removedDates)].sort();
    for (const date of calendar.removedDates) {
      if (addedDates.delete(date)) {
        warnings.push(
          `Service "${id}" is both added and removed on ${date}; it does not run that day.`
        );
      }
    }
    calendar.addedDates = [...addedDates].sort();
  }
  return { calendarById, warnings };
}
