// The text that the `ops import` commands print. Totals come last, where they
// stay in view below a long list.

import { formatAmount } from '@vaivem/shared';
import { groupBy } from '../../services/collections';
import type { TripNote } from '../../services/imports/gtfs/trips';
import type {
  InvoiceOutcome,
  InvoiceSheetReport,
} from '../../services/imports/importInvoiceSheet';
import type {
  FeedReport,
  TimetableReport,
} from '../../services/imports/importTimetableFiles';
import type { LineSummary } from '../../services/timetable/importSummary';
import { formatTable } from '../terminal';

const INVOICE_FIELD_LABELS = {
  amountCents: 'amount',
  dueDate: 'due date',
  pixCode: 'Pix code',
  slipUrl: 'slip',
  status: 'status',
  email: 'e-mail',
};

/** Such as `2 added, 1 removed`. Zero counts are left out. */
function formatCounts(counts: [label: string, count: number][]): string {
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`);
  return parts.join(', ') || 'no change';
}

function formatChangeCounts(counts: LineSummary['stops']): string {
  return formatCounts([
    ['added', counts.addedCount],
    ['updated', counts.updatedCount],
    ['removed', counts.removedCount],
  ]);
}

function formatWarning(warning: string): string {
  return `Note: ${warning}`;
}

function formatLineChanges(lines: LineSummary[]): string[] {
  const rows = lines
    .filter(({ outcome }) => outcome !== 'unchanged' && outcome !== 'skipped')
    .map(({ code, outcome, changedFields, stops, schedules }) => [
      code,
      [outcome, changedFields.join(', ')].filter(Boolean).join(': '),
      formatChangeCounts(stops),
      formatChangeCounts(schedules),
    ]);
  return rows.length > 0
    ? [formatTable(['Line', 'Change', 'Stops', 'Departures'], rows)]
    : [];
}

export function formatTimetableReport({
  lines,
  trips,
  warnings,
}: TimetableReport): string {
  const linesByOutcome = groupBy(lines, line => line.outcome);
  const notes = [...warnings];
  const skippedCodes = linesByOutcome.get('skipped')?.map(line => line.code);
  if (skippedCodes) {
    notes.push(
      `These lines were skipped, because the same rows were imported before and the lines have changed since: ${skippedCodes.join(', ')}. Add --force to go back to this sheet.`
    );
  }
  if (trips.cancelledCount > 0) {
    notes.push(
      `Removed trips that passengers see as cancelled: ${trips.cancelledCount}.`
    );
  }
  return [
    ...formatLineChanges(lines),
    ...notes.map(formatWarning),
    `Lines: ${formatCounts([...linesByOutcome].map(([outcome, group]) => [outcome, group.length]))}.`,
    `Upcoming trips: ${formatChangeCounts(trips)}.`,
  ].join('\n');
}

function formatTripNotes(action: string, notes: TripNote[]): string[] {
  return [...groupBy(notes, note => note.reason)].map(
    ([reason, group]) =>
      `${action} ${group.length} ${group.length === 1 ? 'trip' : 'trips'} (${reason}): ${group.map(note => note.tripId).join(', ')}.`
  );
}

export function formatFeedReport(report: FeedReport): string {
  return formatTimetableReport({
    ...report,
    warnings: [
      ...formatTripNotes('Repaired', report.repairedTrips),
      ...formatTripNotes('Skipped', report.skippedTrips),
      ...report.warnings,
    ],
  });
}

function formatInvoiceChange({
  reference,
  action,
  changedFields,
  ...invoice
}: InvoiceOutcome): string {
  const descriptions = {
    amountCents: formatAmount(invoice.amountCents),
    dueDate: `due ${invoice.dueDate}`,
    pixCode: 'new Pix code',
    slipUrl: 'new slip',
    status: invoice.status,
  };
  return action === 'create'
    ? `Add ${reference}: ${invoice.email}, ${invoice.month}, ${descriptions.amountCents}, ${descriptions.dueDate}, ${invoice.status}`
    : `Update ${reference}: ${changedFields.map(field => descriptions[field]).join(', ')}`;
}

function describeIgnoredFields(outcomes: InvoiceOutcome[]): string[] {
  const descriptions = outcomes
    .filter(({ ignoredFields }) => ignoredFields.length > 0)
    .map(
      ({ reference, ignoredFields }) =>
        `${reference} (${ignoredFields.map(field => INVOICE_FIELD_LABELS[field]).join(', ')})`
    );
  if (descriptions.length === 0) return [];
  return [
    `An import never undoes a later edit, a payment or an account's deletion, so these stored values were kept: ${descriptions.join(', ')}.`,
  ];
}

/** New invoices are listed one by one only in a dry run. */
export function formatInvoiceReport(
  report: InvoiceSheetReport,
  { dryRun }: { dryRun?: boolean }
): string {
  const totals = formatCounts([
    ['added', report.createdCount],
    ['updated', report.updatedCount],
    ['unchanged', report.unchangedCount],
  ]);
  return [
    ...report.outcomes
      .filter(
        ({ action }) => action === 'update' || (dryRun && action === 'create')
      )
      .map(formatInvoiceChange),
    ...[...report.warnings, ...describeIgnoredFields(report.outcomes)].map(
      formatWarning
    ),
    `Invoices: ${totals}.`,
  ].join('\n');
}
