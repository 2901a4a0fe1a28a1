// Splits invoices into the sections of the Finance screen.

import type { Invoice } from '@vaivem/shared';

interface InvoiceGroups {
  /** The unpaid invoice with the earliest due date. */
  mostUrgent: Invoice | undefined;
  /** By due date. */
  otherUnpaid: Invoice[];
  /** In the given order. */
  paid: Invoice[];
}

export function groupInvoices(invoices: readonly Invoice[]): InvoiceGroups {
  const [mostUrgent, ...otherUnpaid] = invoices
    .filter(invoice => invoice.status !== 'paid')
    .sort(
      (left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate)
    );
  const paid = invoices.filter(invoice => invoice.status === 'paid');
  return { mostUrgent, otherUnpaid, paid };
}
