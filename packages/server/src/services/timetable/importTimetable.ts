// Stores an imported timetable in one transaction and reports what changed.

import { sql } from 'kysely';
import { matchAny } from '../../database/expressions';
import { insertMissingRows } from '../bulkWrites';
import type { ServiceContext } from '../context';
import { listLines } from '../lines/lines';
import { runWithLock } from '../locks';
import { mergeImportedLine } from './importMerge';
import { summarizeLine, type LineSummary } from './importSummary';
import {
  archiveTimetable,
  createContentId,
  createEmptyTimetable,
} from './lineTimetable';
import { loadTimetables, loadTimetablesByCode } from './loadTimetables';
import { saveTimetables } from './saveTimetables';
import {
  diffTimetables,
  hasChanges,
  type TimetableDiff,
} from './timetableDiff';
import type { LineInput } from './timetableInput';
import type { TripCounts } from './tripGeneration';

const LARGE_IMPORT_TRIP_COUNT = 5000;

export interface ImportOptions {
  /**
   * For spreadsheets. A line replaces only the weekdays that it lists, and is
   * skipped if the same content was imported before, so that an old sheet
   * cannot undo later changes.
   */
  isPartial?: boolean;
  /** Applies the lines that `isPartial` would skip. */
  force?: boolean;
  /** Archives the lines that are not in the input. Overrides `isPartial`. */
  replace?: boolean;
  /** Reports the changes without storing them. */
  dryRun?: boolean;
  onProgress?: (message: string) => void;
}

export interface ImportSummary {
  lines: LineSummary[];
  trips: TripCounts;
}

/** Equal for a direction that is null and one that has no stops. */
function createFingerprint({ defaultPatterns, ...line }: LineInput): string {
  const stops = [defaultPatterns.outbound, defaultPatterns.return].map(
    pattern => pattern?.stops ?? []
  );
  return createContentId([line, stops]);
}

/** Records the content of `lines` and returns those that were known already. */
async function recordImportedLines(
  { db }: ServiceContext,
  lines: readonly LineInput[]
): Promise<LineInput[]> {
  const linesById = new Map(lines.map(line => [createFingerprint(line), line]));
  const ids = [...linesById.keys()];
  const knownRows = await db
    .selectFrom('importedLines')
    .select('id')
    .where('id', '=', matchAny(ids))
    .execute();
  await insertMissingRows(
    db,
    'importedLines',
    ids.map(id => ({ id }))
  );
  return knownRows.flatMap(({ id }) => linesById.get(id) ?? []);
}

async function diffUnlistedLines(
  context: ServiceContext,
  importedDiffs: TimetableDiff[]
): Promise<TimetableDiff[]> {
  const importedIds = new Set(importedDiffs.map(({ next }) => next.id));
  const unlistedIds = (await listLines(context))
    .map(line => line.id)
    .filter(id => !importedIds.has(id));
  const timetables = await loadTimetables(context, unlistedIds);
  return timetables.map(line => diffTimetables(line, archiveTimetable(line)));
}

async function applyImport(
  context: ServiceContext,
  lines: readonly LineInput[],
  { force, replace, onProgress, ...options }: ImportOptions
): Promise<ImportSummary> {
  onProgress?.('Comparing with the stored timetable');
  const isPartial = options.isPartial === true && !replace;
  const knownLines = options.isPartial
    ? await recordImportedLines(context, lines)
    : [];
  const skippableLines = new Set(force || replace ? [] : knownLines);
  const codes = lines.map(line => line.code);
  const timetables = await loadTimetablesByCode(context, codes);

  const diffs: TimetableDiff[] = [];
  const skippedLines: LineSummary[] = [];
  for (const line of lines) {
    const stored = timetables.get(line.code) ?? createEmptyTimetable(line.code);
    const diff = diffTimetables(
      stored,
      mergeImportedLine(stored, line, isPartial)
    );
    if (skippableLines.has(line) && hasChanges(diff)) {
      const emptyDiff = diffTimetables(stored, stored);
      skippedLines.push({ ...summarizeLine(emptyDiff), outcome: 'skipped' });
    } else {
      diffs.push(diff);
    }
  }
  if (replace) diffs.push(...(await diffUnlistedLines(context, diffs)));

  onProgress?.('Saving lines and generating trips');
  return {
    lines: [...diffs.map(summarizeLine), ...skippedLines],
    trips: await saveTimetables(context, diffs),
  };
}

export function importTimetable(
  context: ServiceContext,
  lines: readonly LineInput[],
  options: ImportOptions = {}
): Promise<ImportSummary> {
  return runWithLock(context, 'timetable', async transaction => {
    const { db } = transaction;
    if (options.dryRun) await sql`savepoint dry_run`.execute(db);
    const summary = await applyImport(transaction, lines, options);
    if (options.dryRun) {
      await sql`rollback to savepoint dry_run`.execute(db);
    } else if (summary.trips.addedCount >= LARGE_IMPORT_TRIP_COUNT) {
      // Until autovacuum runs, old statistics would make the board scan `trips`.
      await sql`analyze lines, stops, stop_patterns, schedules, trips`.execute(
        db
      );
    }
    return summary;
  });
}
