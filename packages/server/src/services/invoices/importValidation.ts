// Finds every problem of an invoice sheet at once, before anything is written.

import type { PaymentStatus, StaffInvoice } from '@vaivem/shared';
import type { ServiceContext } from '../context';
import { InvalidInputError } from '../errors';
import {
  createInvoiceInputSchema,
  invoiceIdentitySchema,
  type InvoiceInput,
} from './invoiceInput';
import { listInvoicesByReference } from './invoiceQueries';
import { findIdentityConflicts } from './invoiceTerms';

export interface InvoiceImportRow extends InvoiceInput {
  /** Identifies the row in problems and outcomes. */
  rowIndex: number;
  /** Where staff find the row, such as `sheet "Jan", row 5`. */
  location: string;
  status: PaymentStatus;
}

export interface InvoiceImportProblem {
  rowIndex: number;
  field: keyof InvoiceInput;
  message: string;
}

export class InvoiceImportError extends InvalidInputError {
  constructor(readonly problems: readonly InvoiceImportProblem[]) {
    super(
      problems
        .map(
          ({ rowIndex, field, message }) =>
            `Row index ${rowIndex}, ${field}: ${message}`
        )
        .join('\n')
    );
  }
}

export interface ValidatedRow {
  row: InvoiceImportRow;
  stored: StaffInvoice | undefined;
}

function findDuplicateReferences(
  rows: readonly InvoiceImportRow[]
): InvoiceImportProblem[] {
  const problems: InvoiceImportProblem[] = [];
  const firstLocations = new Map<string, string>();
  for (const { reference, rowIndex, location } of rows) {
    const firstLocation = firstLocations.get(reference);
    if (firstLocation === undefined) {
      firstLocations.set(reference, location);
      continue;
    }
    problems.push({
      rowIndex,
      field: 'reference',
      message: `The reference ${reference} is also in ${firstLocation}.`,
    });
  }
  return problems;
}

/** Resolves to the normalized rows, or rejects with `InvoiceImportError`. */
export async function validateImportRows(
  context: ServiceContext,
  inputRows: readonly InvoiceImportRow[]
): Promise<ValidatedRow[]> {
  const inputSchema = createInvoiceInputSchema(context);
  const fieldProblems: InvoiceImportProblem[] = [];
  const rows: InvoiceImportRow[] = [];
  for (const row of inputRows) {
    const { data, error } = inputSchema.safeParse(row);
    for (const { path, message } of error?.issues ?? []) {
      const field = path[0] as keyof InvoiceInput;
      fieldProblems.push({ rowIndex: row.rowIndex, field, message });
    }
    // A row with invalid terms is still checked for duplicates and conflicts.
    const normalized = data ?? invoiceIdentitySchema.safeParse(row).data;
    if (normalized) rows.push({ ...row, ...normalized });
  }

  const storedInvoices = await listInvoicesByReference(
    context,
    rows.map(row => row.reference)
  );
  const storedByReference = new Map(
    storedInvoices.map(invoice => [invoice.reference, invoice])
  );
  const validatedRows = rows.map(row => ({
    row,
    stored: storedByReference.get(row.reference),
  }));

  const problems = [
    ...fieldProblems,
    ...findDuplicateReferences(rows),
    ...validatedRows.flatMap(({ row, stored }) =>
      findIdentityConflicts(stored, row).map(conflict => ({
        rowIndex: row.rowIndex,
        ...conflict,
      }))
    ),
  ].sort((left, right) => left.rowIndex - right.rowIndex);
  if (problems.length > 0) throw new InvoiceImportError(problems);
  return validatedRows;
}
