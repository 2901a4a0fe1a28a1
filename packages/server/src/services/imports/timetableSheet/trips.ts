// Reads the trips of a block, one from each trip column that has times.

import { MAX_OFFSET_MINUTES, MAX_STOPS_PER_TRIP } from '@vaivem/shared';
import { parseTime } from '../sheets/dateCells';
import { getCell } from '../sheets/sheetProblems';
import { isBlank } from '../sheets/textCells';
import { resolveMidnight } from '../stopTimes';
import type { Block, StopRow } from './blocks';
import type { TimetableProblems } from './layout';

interface TimedStopRow extends StopRow {
  seconds: number;
}

export interface SheetTrip {
  departureSeconds: number;
  /** The stops that the trip serves. */
  visits: TimedStopRow[];
}

function parseVisits(
  { stopRows }: Block,
  columnIndex: number,
  problems: TimetableProblems
): TimedStopRow[] {
  const visits: TimedStopRow[] = [];
  for (const { row, stop } of stopRows) {
    const time = problems.parseCell(row, columnIndex, parseTime) ?? null;
    if (time === null) continue;

    const previous = visits.at(-1);
    const seconds = resolveMidnight(time, previous?.seconds ?? 0);
    const text = getCell(row, columnIndex);
    if (previous && seconds < previous.seconds) {
      problems.addProblem(
        row,
        columnIndex,
        `"${text}" is earlier than "${getCell(previous.row, columnIndex)}" at the previous stop (${previous.row.location}).`
      );
    } else if (
      seconds - (visits[0]?.seconds ?? seconds) >
      MAX_OFFSET_MINUTES * 60
    ) {
      problems.addProblem(
        row,
        columnIndex,
        `"${text}" is more than ${MAX_OFFSET_MINUTES / 60} hours after the departure.`
      );
    }
    visits.push({ row, stop, seconds });
  }
  return visits;
}

/** Sorted by departure, so that the order of the columns does not matter. */
export function parseTrips(
  block: Block,
  tripColumns: number[],
  problems: TimetableProblems
): SheetTrip[] {
  return tripColumns
    .map(columnIndex => parseVisits(block, columnIndex, problems))
    .flatMap(visits =>
      visits[0] ? { departureSeconds: visits[0].seconds, visits } : []
    )
    .sort(
      (left, right) =>
        left.departureSeconds - right.departureSeconds ||
        right.visits.length - left.visits.length
    );
}

/** Checks the number of stops and of times, which needs correct block bounds. */
export function checkBlockShape(
  { firstRow, stopRows }: Block,
  tripColumns: number[],
  problems: TimetableProblems
): void {
  let hasTimes = false;
  for (const columnIndex of tripColumns) {
    const [first, second] = stopRows.filter(
      ({ row }) => !isBlank(getCell(row, columnIndex))
    );
    hasTimes ||= first !== undefined;
    if (first && !second) {
      problems.addProblem(
        first.row,
        columnIndex,
        'This is the only time of its trip. A trip needs times at two stops of the same line, direction and days.'
      );
    }
  }
  if (!hasTimes) {
    problems.addProblem(
      firstRow,
      'stop',
      'The stops from this row on have no trip. Enter times in a column named like "trip 1" or "viagem 1".'
    );
  }
  if (stopRows.length > MAX_STOPS_PER_TRIP) {
    problems.addProblem(
      firstRow,
      'stop',
      `The list from this row on has more than ${MAX_STOPS_PER_TRIP} stops.`
    );
  }

  // Later trips typed below earlier ones would read as one very long trip.
  const names = stopRows.map(({ stop }) => stop.name);
  const restart = stopRows.find(
    (_, index) =>
      index > 1 && names[index] === names[0] && names[index + 1] === names[1]
  );
  if (restart) {
    problems.addProblem(
      restart.row,
      'stop',
      `The stops of ${firstRow.location} start again here. Add a column for each further trip instead.`
    );
  }
}
