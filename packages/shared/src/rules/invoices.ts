// An invoice's status on a given day.

import type { InvoiceStatus } from '../schemas/invoices';

/** `dueDate` and `today` are `YYYY-MM-DD` dates in the operator's zone. */
export function deriveInvoiceStatus(
  invoice: { isPaid: boolean; dueDate: string },
  today: string
): InvoiceStatus {
  if (invoice.isPaid) return 'paid';
  return today > invoice.dueDate ? 'overdue' : 'open';
}
