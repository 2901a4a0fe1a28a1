// Issues invoices and records their payment. Only staff reach these functions.

import type { PaymentStatus, StaffInvoice } from '@vaivem/shared';
import { sql } from 'kysely';
import { matchAny } from '../../database/expressions';
import { publishChange } from '../changes';
import { getTimestamp, type ServiceContext } from '../context';
import { ConflictError } from '../errors';
import { runWithLock } from '../locks';
import { parseInput } from '../validation';
import { createInvoiceInputSchema, type InvoiceInput } from './invoiceInput';
import {
  getInvoiceByReference,
  listInvoicesByReference,
} from './invoiceQueries';
import { findIdentityConflicts, listChangedTerms } from './invoiceTerms';

/** Inserts new references. Of a known one, it replaces only the terms. */
export async function upsertInvoices(
  { db }: ServiceContext,
  inputs: readonly InvoiceInput[]
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    insert into invoices
      (reference, email, month, amount_cents, due_date, pix_code, slip_url)
    select * from json_to_recordset(${JSON.stringify(inputs)}) as input (
      reference text, email text, month text, "amountCents" integer,
      "dueDate" date, "pixCode" text, "slipUrl" text
    )
    on conflict (reference) do update set
      amount_cents = excluded.amount_cents,
      due_date = excluded.due_date,
      pix_code = excluded.pix_code,
      slip_url = excluded.slip_url,
      version = invoices.version + 1
    returning id
  `.execute(db);
  await publishChange(db, { kind: 'invoice', ids: rows.map(row => row.id) });
}

/** Skips the invoices that already have `status`. */
export async function updatePaymentStatuses(
  { db, clock }: ServiceContext,
  references: readonly string[],
  status: PaymentStatus
): Promise<void> {
  const isPaid = status === 'paid';
  const rows = await db
    .updateTable('invoices')
    .set(builder => ({
      paidAt: isPaid ? getTimestamp(clock) : null,
      version: builder('version', '+', 1),
    }))
    .where('reference', '=', matchAny(references))
    .where('paidAt', isPaid ? 'is' : 'is not', null)
    .returning('id')
    .execute();
  await publishChange(db, { kind: 'invoice', ids: rows.map(row => row.id) });
}

/** Creates the invoice or replaces its terms. Its payment status stays. */
export async function issueInvoice(
  context: ServiceContext,
  request: InvoiceInput
): Promise<StaffInvoice> {
  const input = parseInput(createInvoiceInputSchema(context), request, 'body');

  return runWithLock(context, 'invoices', async transaction => {
    const [stored] = await listInvoicesByReference(transaction, [
      input.reference,
    ]);
    const [conflict] = findIdentityConflicts(stored, input);
    if (conflict) {
      throw new ConflictError(conflict.message, {
        fields: { [conflict.field]: conflict.message },
      });
    }

    if (!stored || listChangedTerms(stored, input).length > 0) {
      await upsertInvoices(transaction, [input]);
    }
    return getInvoiceByReference(transaction, input.reference);
  });
}

export function setPaymentStatus(
  context: ServiceContext,
  reference: string,
  status: PaymentStatus
): Promise<StaffInvoice> {
  return runWithLock(context, 'invoices', async transaction => {
    await updatePaymentStatuses(transaction, [reference], status);
    return getInvoiceByReference(transaction, reference);
  });
}
