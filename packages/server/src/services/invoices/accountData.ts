// A passenger's invoices in the data export and on account deletion.

import { invoiceSchema, type Invoice } from '@vaivem/shared';
import type { ServiceContext } from '../context';
import { runWithLock } from '../locks';
import { listPassengerInvoices } from './invoiceQueries';

export async function exportInvoices(
  context: ServiceContext,
  userId: string
): Promise<Invoice[]> {
  const invoices = await listPassengerInvoices(context, userId);
  return invoices.map(invoice => invoiceSchema.parse(invoice));
}

/**
 * Erases the address from the passenger's invoices, which stay as the
 * operator's records. Must run before the user row is deleted.
 */
export function detachInvoices(
  context: ServiceContext,
  userId: string
): Promise<void> {
  return runWithLock(context, 'invoices', async ({ db }) => {
    await db
      .updateTable('invoices')
      .set(builder => ({ email: null, version: builder('version', '+', 1) }))
      .where(
        'email',
        '=',
        db.selectFrom('users').select('email').where('id', '=', userId)
      )
      .execute();
  });
}
