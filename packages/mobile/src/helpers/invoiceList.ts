// Orders invoices for the Finance screen.

import type { Invoice } from '@vaivem/shared';

export interface InvoiceListItem {
  invoice: Invoice;
  section: 'unpaid' | 'paid';
  isFirstInSection: boolean;
}

interface InvoiceList {
  /** The unpaid invoice with the earliest due date. */
  mostUrgent: Invoice | undefined;
  /** The other unpaid invoices by due date, then the paid ones as given. */
  items: InvoiceListItem[];
}

function buildSection(
  section: InvoiceListItem['section'],
  invoices: readonly Invoice[]
): InvoiceListItem[] {
  return invoices.map((invoice, index) => ({
    invoice,
    section,
    isFirstInSection: index === 0,
  }));
}

export function arrangeInvoices(invoices: readonly Invoice[]): InvoiceList {
  const [mostUrgent, ...otherUnpaid] = invoices
    .filter(invoice => invoice.status !== 'paid')
    .sort(
      (left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate)
    );
  const paid = invoices.filter(invoice => invoice.status === 'paid');
  return {
    mostUrgent,
    items: [
      ...buildSection('unpaid', otherUnpaid),
      ...buildSection('paid', paid),
    ],
  };
}
