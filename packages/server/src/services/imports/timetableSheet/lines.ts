// Builds a line from its blocks of a timetable sheet.

import { MAX_NAME_LENGTH, normalizeText, type Direction } from '@vaivem/shared';
import { findMaximum, groupBy } from '../../collections';
import type {
  LineInput,
  ScheduleInput,
  StopPatternInput,
} from '../../timetable/timetableInput';
import { summarizeItinerary, truncateText } from '../lineText';
import { parseOptionalText } from '../sheets/textCells';
import { buildStopPattern } from '../stopTimes';
import type { Block, StopRow } from './blocks';
import type { TimetableProblems } from './layout';
import type { SheetTrip } from './trips';

export interface TripBlock extends Required<Block> {
  trips: SheetTrip[];
}

export function isServed({ trips }: TripBlock, { row }: StopRow): boolean {
  return trips.some(trip => trip.visits.some(visit => visit.row === row));
}

/**
 * Every served stop of the block with the most trips a week, timed by its
 * first trip with the most stops.
 */
function buildDefaultPattern(
  blocks: TripBlock[],
  direction: Direction
): StopPatternInput | null {
  const block = findMaximum(
    blocks.filter(candidate => candidate.direction === direction),
    ({ trips, weekdays }) => trips.length * weekdays.length
  );
  const trip = findMaximum(block?.trips ?? [], ({ visits }) => visits.length);
  if (!block || !trip) return null;
  return buildStopPattern(
    block.stopRows
      .filter(stopRow => isServed(block, stopRow))
      .map(
        ({ row, stop }) =>
          trip.visits.find(visit => visit.row === row) ?? {
            stop,
            seconds: null,
          }
      )
  );
}

function buildSchedules({
  direction,
  weekdays,
  trips,
}: TripBlock): ScheduleInput[] {
  const calendar = {
    weekdays,
    startDate: null,
    endDate: null,
    addedDates: [],
    removedDates: [],
  };
  // Two buses can leave together, so the key counts them.
  return [...groupBy(trips, trip => trip.departureSeconds).values()].flatMap(
    simultaneousTrips =>
      simultaneousTrips.map(({ departureSeconds, visits }, index) => ({
        key: [direction, weekdays.join(''), departureSeconds, index].join(':'),
        direction,
        departureSeconds,
        calendar,
        pattern: buildStopPattern(visits),
      }))
  );
}

/** Name and street identify a stop, and a repeated stop often omits the street. */
function fillBlankStreets(blocks: TripBlock[], direction: Direction): void {
  const stops = blocks
    .filter(block => block.direction === direction)
    .flatMap(block => block.stopRows.map(({ stop }) => stop));
  for (const stop of stops.filter(({ street }) => !street)) {
    const name = normalizeText(stop.name);
    stop.street =
      stops.find(other => other.street && normalizeText(other.name) === name)
        ?.street ?? '';
  }
}

/** The name may be given on any of the line's rows, but they must agree. */
function parseLineName(
  blocks: TripBlock[],
  problems: TimetableProblems
): string | undefined {
  let first: { name: string; location: string } | undefined;
  for (const { row } of blocks.flatMap(block => block.stopRows)) {
    const name = problems.parseCell(row, 'lineName', parseOptionalText);
    if (!name || name === first?.name) continue;
    first ??= { name, location: row.location };
    if (normalizeText(name) !== normalizeText(first.name)) {
      problems.addProblem(
        row,
        'lineName',
        `"${name}" differs from this line's name in ${first.location}, "${first.name}".`
      );
    }
  }
  return first?.name;
}

export function buildSheetLine(
  blocks: [TripBlock, ...TripBlock[]],
  problems: TimetableProblems
): LineInput {
  fillBlankStreets(blocks, 'outbound');
  fillBlankStreets(blocks, 'return');
  const defaultPatterns = {
    outbound: buildDefaultPattern(blocks, 'outbound'),
    return: buildDefaultPattern(blocks, 'return'),
  };
  const stops =
    defaultPatterns.outbound?.stops ??
    defaultPatterns.return?.stops.toReversed() ??
    [];
  const destination = stops.at(-1)?.name ?? '';
  const hasDistricts = stops.slice(0, -1).some(stop => stop.district);
  const areaNames = stops
    .slice(0, -1)
    .map(stop => (hasDistricts ? (stop.district ?? '') : stop.name));

  return {
    code: blocks[0].code,
    name:
      parseLineName(blocks, problems) ??
      truncateText(
        `${areaNames.find(Boolean)} – ${destination}`,
        MAX_NAME_LENGTH
      ),
    destination,
    itinerarySummary: summarizeItinerary(areaNames, destination),
    defaultPatterns,
    schedules: blocks.flatMap(buildSchedules),
  };
}
