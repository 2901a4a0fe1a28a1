// Describes what an import changes in one line.

import type { LineTimetable } from './lineTimetable';
import { hasChanges, type RowDiff, type TimetableDiff } from './timetableDiff';
import type { ChangeCounts } from './tripGeneration';

export interface LineSummary {
  code: string;
  /** `skipped`: imported before, and the stored line has changed since. */
  outcome: 'added' | 'updated' | 'unchanged' | 'skipped' | 'archived';
  /** For an updated line, labels such as `name` and `return stop list`. */
  changedFields: string[];
  stops: ChangeCounts;
  schedules: ChangeCounts;
}

const FIELD_SELECTORS: Record<string, (line: LineTimetable) => unknown> = {
  name: line => line.name,
  destination: line => line.destination,
  itinerary: line => line.itinerarySummary,
  'outbound stop list': line => line.outbound.defaultPattern?.id,
  'return stop list': line => line.return.defaultPattern?.id,
};

function getOutcome(diff: TimetableDiff): LineSummary['outcome'] {
  if (!hasChanges(diff)) return 'unchanged';
  if (diff.next.isArchived) return 'archived';
  return diff.previous.isArchived ? 'added' : 'updated';
}

function listChangedFields({ previous, next }: TimetableDiff): string[] {
  return Object.entries(FIELD_SELECTORS)
    .filter(([, getValue]) => getValue(previous) !== getValue(next))
    .map(([label]) => label);
}

function countChanges(diff: RowDiff<unknown>): ChangeCounts {
  return {
    addedCount: diff.added.length,
    updatedCount: diff.updated.length,
    removedCount: diff.removed.length,
  };
}

export function summarizeLine(diff: TimetableDiff): LineSummary {
  const outcome = getOutcome(diff);
  return {
    code: diff.next.code,
    outcome,
    changedFields: outcome === 'updated' ? listChangedFields(diff) : [],
    stops: countChanges(diff.stops),
    schedules: countChanges(diff.schedules),
  };
}
