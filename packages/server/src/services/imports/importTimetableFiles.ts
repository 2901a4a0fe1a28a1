// Imports a timetable from a GTFS feed or from an operator's sheet.

import type { ServiceContext } from '../context';
import { listLines } from '../lines/lines';
import {
  importTimetable,
  type ImportOptions,
  type ImportSummary,
} from '../timetable/importTimetable';
import type { LineInput } from '../timetable/timetableInput';
import { readGtfsFeed, type FeedTimetable } from './gtfs/readGtfsFeed';
import { readTimetableSheet } from './timetableSheet/readTimetableSheet';

export interface TimetableReport extends ImportSummary {
  warnings: string[];
}

export type FeedReport = ImportSummary & Omit<FeedTimetable, 'lines'>;

/** For a source that is complete: a direction that it omits has no service. */
function clearOmittedDirections(line: LineInput): LineInput {
  const emptyPattern = { stops: [], offsetMinutes: [] };
  return {
    ...line,
    defaultPatterns: {
      outbound: line.defaultPatterns.outbound ?? emptyPattern,
      return: line.defaultPatterns.return ?? emptyPattern,
    },
  };
}

export async function importGtfsFeed(
  context: ServiceContext,
  bytes: Buffer,
  options: Pick<ImportOptions, 'dryRun' | 'replace' | 'onProgress'> & {
    swapDirections?: boolean;
  } = {}
): Promise<FeedReport> {
  const { lines, ...notes } = await readGtfsFeed(context, bytes, options);
  const summary = await importTimetable(
    context,
    lines.map(clearOmittedDirections),
    options
  );
  return { ...summary, ...notes };
}

export async function importTimetableSheet(
  context: ServiceContext,
  bytes: Buffer,
  options: Omit<ImportOptions, 'isPartial'>
): Promise<TimetableReport> {
  const storedCodes = (await listLines(context)).map(line => line.code);
  const { lines, warnings } = await readTimetableSheet(bytes, storedCodes);
  const summary = await importTimetable(
    context,
    options.replace ? lines.map(clearOmittedDirections) : lines,
    { ...options, isPartial: true }
  );
  return { ...summary, warnings };
}
