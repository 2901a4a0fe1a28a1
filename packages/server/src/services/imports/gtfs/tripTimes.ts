// Turns one trip's rows of stop_times.txt and frequencies.txt into a stop
// pattern and its departures, repairing the defects that real feeds have.

import { MAX_OFFSET_MINUTES, MAX_STOPS_PER_TRIP } from '@vaivem/shared';
import { findMaximum, groupBy } from '../../collections';
import type {
  StopInput,
  StopPatternInput,
} from '../../timetable/timetableInput';
import {
  buildStopPattern,
  DAY_SECONDS,
  HOUR_SECONDS,
  resolveMidnight,
  type StopVisit,
} from '../stopTimes';
import type { FeedRow } from './feedTables';

type StopTimeRow = FeedRow<'stop_times.txt'>;

/** A defect that makes one trip unusable. The message is the reason. */
export class UnusableTripError extends Error {}

interface TripTimes {
  pattern: StopPatternInput;
  departureSeconds: number;
  repairs: string[];
}

const TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const MAX_TIME_SECONDS = 3 * DAY_SECONDS;
const MIN_HEADWAY_SECONDS = 30;

const REPAIRS = {
  repeatedSequence:
    'stop_sequence repeats; a repeat without a time is left out',
  midnight: 'times restart at 00:00 after midnight; read as the next day',
  backwards: 'times run backwards; the ones out of order are estimated',
  noLastTime: 'the last stop has no time; estimated from the distance',
};

function parseTime(text: string): number {
  const [, hours, minutes, seconds = 0] = TIME.exec(text) ?? [];
  const totalSeconds =
    Number(hours) * HOUR_SECONDS + Number(minutes) * 60 + Number(seconds);
  if (!hours || totalSeconds >= MAX_TIME_SECONDS) {
    throw new UnusableTripError(
      `"${text}" is not a time from 00:00:00 to 71:59:59`
    );
  }
  return totalSeconds;
}

function getTimeText(row: StopTimeRow): string {
  return row.departure_time || row.arrival_time;
}

/** Groups the distinct rows by `stop_sequence`, in ascending order. */
function groupBySequence(rows: StopTimeRow[]): StopTimeRow[][] {
  const invalidRow = rows.find(
    row => !row.stop_sequence || !Number.isInteger(Number(row.stop_sequence))
  );
  if (invalidRow) {
    throw new UnusableTripError(
      `stop_sequence "${invalidRow.stop_sequence}" is not a whole number`
    );
  }
  const distinctRows = new Map(
    rows.map(row => [
      `${row.stop_sequence} ${getTimeText(row)} ${row.stop_id}`,
      row,
    ])
  ).values();
  return [...groupBy(distinctRows, row => Number(row.stop_sequence))]
    .sort(([left], [right]) => left - right)
    .map(([, group]) => group);
}

/** Among rows that share a sequence, one without a time cannot be ordered. */
function selectOrderableRows(group: StopTimeRow[]): StopTimeRow[] {
  return group.some(getTimeText)
    ? group.filter(getTimeText)
    : group.slice(0, 1);
}

/** The longest non-decreasing subsequence of timed visits from the first. */
function findOrderedVisits(visits: StopVisit[]): StopVisit[] {
  const chains: { lastSeconds: number; visits: StopVisit[] }[] = [];
  for (const visit of visits) {
    const { seconds } = visit;
    if (seconds === null) continue;
    const prefix = findMaximum(
      chains.filter(chain => chain.lastSeconds <= seconds),
      chain => chain.visits.length
    );
    if (prefix || chains.length === 0) {
      chains.push({
        lastSeconds: seconds,
        visits: [...(prefix?.visits ?? []), visit],
      });
    }
  }
  return findMaximum(chains, chain => chain.visits.length)?.visits ?? [];
}

function clearUnorderedTimes(visits: StopVisit[]): StopVisit[] {
  const orderedVisits = new Set(findOrderedVisits(visits));
  return visits.map(visit =>
    orderedVisits.has(visit) ? visit : { ...visit, seconds: null }
  );
}

export function parseTripTimes(
  unsortedRows: StopTimeRow[],
  stopById: Map<string, StopInput>
): TripTimes {
  const groups = groupBySequence(unsortedRows);
  const rows = groups.flatMap(selectOrderableRows);
  if (rows.length < 2) throw new UnusableTripError('it has fewer than 2 stops');
  if (rows.length > MAX_STOPS_PER_TRIP) {
    throw new UnusableTripError(`it has more than ${MAX_STOPS_PER_TRIP} stops`);
  }

  const repairs = new Set<string>();
  if (groups.some(group => group.length > 1)) {
    repairs.add(REPAIRS.repeatedSequence);
  }

  let previousSeconds = 0;
  const visits = rows.map((row): StopVisit => {
    const stop = stopById.get(row.stop_id);
    if (!stop) {
      throw new UnusableTripError(
        `stop_id "${row.stop_id}" is not in stops.txt`
      );
    }
    const time = getTimeText(row);
    if (!time) return { stop, seconds: null };

    const publishedSeconds = parseTime(time);
    const seconds = resolveMidnight(publishedSeconds, previousSeconds);
    if (seconds !== publishedSeconds) repairs.add(REPAIRS.midnight);
    if (seconds < previousSeconds) repairs.add(REPAIRS.backwards);
    previousSeconds = seconds;
    return { stop, seconds };
  });

  const departureSeconds = visits[0]?.seconds ?? null;
  if (departureSeconds === null) {
    throw new UnusableTripError('the first stop has no time');
  }
  if (visits.at(-1)?.seconds === null) repairs.add(REPAIRS.noLastTime);

  const pattern = buildStopPattern(
    repairs.has(REPAIRS.backwards) ? clearUnorderedTimes(visits) : visits
  );
  if (pattern.offsetMinutes.some(minutes => minutes > MAX_OFFSET_MINUTES)) {
    throw new UnusableTripError(
      `it lasts more than ${MAX_OFFSET_MINUTES / 60} hours`
    );
  }
  return { pattern, departureSeconds, repairs: [...repairs] };
}

/** The distinct departures of `rows`, in order. `end_time` is exclusive. */
export function expandFrequencies(
  rows: FeedRow<'frequencies.txt'>[]
): number[] {
  const departures = new Set<number>();
  for (const row of rows) {
    const headwaySeconds = Number(row.headway_secs);
    if (
      !Number.isInteger(headwaySeconds) ||
      headwaySeconds < MIN_HEADWAY_SECONDS
    ) {
      throw new UnusableTripError(
        `headway_secs "${row.headway_secs}" is not a whole number of at least ${MIN_HEADWAY_SECONDS}`
      );
    }
    const startSeconds = parseTime(row.start_time);
    const endSeconds = resolveMidnight(parseTime(row.end_time), startSeconds);
    if (endSeconds < startSeconds) {
      throw new UnusableTripError(
        `end_time ${row.end_time} is before start_time ${row.start_time}`
      );
    }
    for (
      let seconds = startSeconds;
      seconds < endSeconds;
      seconds += headwaySeconds
    ) {
      departures.add(seconds);
    }
  }
  if (departures.size === 0) {
    throw new UnusableTripError('its frequencies give no departure');
  }
  return [...departures].sort((left, right) => left - right);
}
