// Imports an invoice sheet, all or nothing. An import removes no invoice,
// reopens no paid one, and never applies the same row twice.

import type { PaymentStatus } from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/schema';
import { insertMissingRows } from '../bulkWrites';
import type { ServiceContext } from '../context';
import { runWithLock } from '../locks';
import {
  validateImportRows,
  type InvoiceImportRow,
  type ValidatedRow,
} from './importValidation';
import { hashTerms, listChangedTerms, type TermField } from './invoiceTerms';
import { updatePaymentStatuses, upsertInvoices } from './invoiceWrites';

export interface InvoiceRowOutcome {
  rowIndex: number;
  reference: string;
  action: 'create' | 'update' | 'none';
  /** The fields that an update changes. `status` means "marked paid". */
  changedFields: (TermField | 'status')[];
  /** The fields that differ from the stored invoice and are not applied. */
  ignoredFields: (TermField | 'status' | 'email')[];
}

export interface InvoiceImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** One per row, in the sheet's order. */
  outcomes: InvoiceRowOutcome[];
}

type ImportedRow = Tables['importedInvoiceRows'];

function getHistoryKey({ reference, termsHash, status }: ImportedRow): string {
  return `${status}:${termsHash}:${reference}`;
}

async function loadHistoryKeys(
  { db }: ServiceContext,
  rows: readonly InvoiceImportRow[]
): Promise<Set<string>> {
  const importedRows = await db
    .selectFrom('importedInvoiceRows')
    .selectAll()
    .where('reference', '=', matchAny(rows.map(row => row.reference)))
    .execute();
  return new Set(importedRows.map(getHistoryKey));
}

function recordHistory(
  { db }: ServiceContext,
  rows: readonly InvoiceImportRow[]
): Promise<void> {
  const importedRows = rows.map(row => ({
    reference: row.reference,
    termsHash: hashTerms(row),
    status: row.status,
  }));
  return insertMissingRows(db, 'importedInvoiceRows', importedRows);
}

function planRow(
  { row, stored }: ValidatedRow,
  historyKeys: ReadonlySet<string>
): InvoiceRowOutcome {
  const { rowIndex, reference } = row;
  const changedFields: InvoiceRowOutcome['changedFields'] = [];
  const ignoredFields: InvoiceRowOutcome['ignoredFields'] = [];
  const outcome = { rowIndex, reference, changedFields, ignoredFields };
  if (!stored) return { ...outcome, action: 'create' };

  const termsHash = hashTerms(row);
  const wasImportedAs = (status: PaymentStatus): boolean =>
    historyKeys.has(getHistoryKey({ reference, termsHash, status }));

  // A row in which only the status is new must not restore its old terms.
  const hasNewTerms = !wasImportedAs('open') && !wasImportedAs('paid');
  const differingTerms = listChangedTerms(stored, row);
  if (hasNewTerms) changedFields.push(...differingTerms);
  else ignoredFields.push(...differingTerms);

  const storedStatus = stored.paidAt === null ? 'open' : 'paid';
  if (row.status !== storedStatus) {
    const isNewPayment = row.status === 'paid' && !wasImportedAs('paid');
    if (isNewPayment) changedFields.push('status');
    else ignoredFields.push('status');
  }

  if (stored.email === null) ignoredFields.push('email');
  return { ...outcome, action: changedFields.length > 0 ? 'update' : 'none' };
}

async function applyPlan(
  context: ServiceContext,
  plan: readonly { row: InvoiceImportRow; outcome: InvoiceRowOutcome }[]
): Promise<void> {
  const rowsToUpsert: InvoiceImportRow[] = [];
  const paidReferences: string[] = [];
  for (const { row, outcome } of plan) {
    const isNew = outcome.action === 'create';
    if (isNew || outcome.changedFields.some(field => field !== 'status')) {
      rowsToUpsert.push(row);
    }
    if (
      isNew ? row.status === 'paid' : outcome.changedFields.includes('status')
    ) {
      paidReferences.push(row.reference);
    }
  }
  await upsertInvoices(context, rowsToUpsert);
  await updatePaymentStatuses(context, paidReferences, 'paid');
}

function summarizeOutcomes(
  outcomes: InvoiceRowOutcome[]
): InvoiceImportSummary {
  const countRows = (action: InvoiceRowOutcome['action']): number =>
    outcomes.filter(outcome => outcome.action === action).length;
  return {
    createdCount: countRows('create'),
    updatedCount: countRows('update'),
    unchangedCount: countRows('none'),
    outcomes,
  };
}

/** Rejects with `InvoiceImportError`, which lists every problem. */
export function importInvoices(
  context: ServiceContext,
  inputRows: readonly InvoiceImportRow[],
  { dryRun = false }: { dryRun?: boolean } = {}
): Promise<InvoiceImportSummary> {
  return runWithLock(context, 'invoices', async transaction => {
    const validatedRows = await validateImportRows(transaction, inputRows);
    const rows = validatedRows.map(({ row }) => row);
    const historyKeys = await loadHistoryKeys(transaction, rows);
    const plan = validatedRows.map(validatedRow => ({
      row: validatedRow.row,
      outcome: planRow(validatedRow, historyKeys),
    }));

    if (!dryRun) {
      await applyPlan(transaction, plan);
      await recordHistory(transaction, rows);
    }
    return summarizeOutcomes(plan.map(({ outcome }) => outcome));
  });
}
