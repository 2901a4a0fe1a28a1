// Reads invoices. An invoice belongs to the account that has its address, and
// an account exists only for a verified address.

import {
  deriveInvoiceStatus,
  idSchema,
  type StaffInvoice,
  type StaffInvoiceQuery,
} from '@vaivem/shared';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/schema';
import type { ServiceContext } from '../context';
import { NotFoundError } from '../errors';
import { getOperatorDate } from '../operator/operatorTime';
import { buildPage, decodeCursor, type Page } from '../pagination';

const STAFF_PAGE_SIZE = 200;

type InvoiceQuery = SelectQueryBuilder<
  Omit<Tables, 'users'> & { users: Nullable<Tables['users']> },
  'invoices' | 'users',
  Omit<StaffInvoice, 'status'>
>;

/** Newest month first, then by reference. */
async function queryInvoices(
  context: ServiceContext,
  applyFilter: (query: InvoiceQuery) => InvoiceQuery
): Promise<StaffInvoice[]> {
  const rows = await applyFilter(
    context.db
      .selectFrom('invoices')
      .leftJoin('users', 'users.email', 'invoices.email')
      .selectAll('invoices')
      .select('users.id as userId')
      .orderBy('month', 'desc')
      .orderBy('reference')
  ).execute();

  const today = getOperatorDate(context);
  return rows.map(row => ({
    ...row,
    status: deriveInvoiceStatus(row, today),
  }));
}

/** Unpaged: a passenger receives about twelve invoices a year. */
export function listPassengerInvoices(
  context: ServiceContext,
  userId: string
): Promise<StaffInvoice[]> {
  return queryInvoices(context, query => query.where('users.id', '=', userId));
}

export async function getPassengerInvoice(
  context: ServiceContext,
  userId: string,
  invoiceId: string
): Promise<StaffInvoice> {
  const [invoice] = await listInvoicesById(context, [invoiceId]);
  if (invoice?.userId !== userId) {
    throw new NotFoundError(`No invoice has the id ${invoiceId}.`);
  }
  return invoice;
}

export function listInvoicesById(
  context: ServiceContext,
  ids: readonly string[]
): Promise<StaffInvoice[]> {
  return queryInvoices(context, query =>
    query.where('invoices.id', '=', matchAny(ids))
  );
}

export function listInvoicesByReference(
  context: ServiceContext,
  references: readonly string[]
): Promise<StaffInvoice[]> {
  return queryInvoices(context, query =>
    query.where('reference', '=', matchAny(references))
  );
}

export async function getInvoiceByReference(
  context: ServiceContext,
  reference: string
): Promise<StaffInvoice> {
  const [invoice] = await listInvoicesByReference(context, [reference]);
  if (!invoice) {
    throw new NotFoundError(`No invoice has the reference "${reference}".`);
  }
  return invoice;
}

export async function listStaffInvoices(
  context: ServiceContext,
  { status, month, email, cursor }: StaffInvoiceQuery
): Promise<Page<StaffInvoice>> {
  // The cursor holds an id, because a reference could exceed its length limit.
  const [previous] = cursor
    ? await listInvoicesById(context, [decodeCursor(cursor, idSchema)])
    : [];

  const invoices = await queryInvoices(context, baseQuery => {
    let query = baseQuery.limit(STAFF_PAGE_SIZE + 1);
    if (month) query = query.where('month', '=', month);
    if (email) query = query.where('invoices.email', '=', email);
    if (status === 'paid') {
      query = query.where('paidAt', 'is not', null);
    } else if (status) {
      const comparison = status === 'overdue' ? '<' : '>=';
      query = query
        .where('paidAt', 'is', null)
        .where('dueDate', comparison, getOperatorDate(context));
    }
    if (previous) {
      query = query
        .where('month', '<=', previous.month)
        .where(builder =>
          builder.or([
            builder('month', '<', previous.month),
            builder('reference', '>', previous.reference),
          ])
        );
    }
    return query;
  });
  return buildPage(invoices, STAFF_PAGE_SIZE, invoice => invoice.id);
}
