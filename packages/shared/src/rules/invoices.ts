// An invoice's status on a given day, and its amount as text.

import type { Invoice, InvoiceStatus } from '../schemas/invoices';

/** `today` is a `YYYY-MM-DD` date in the operator's zone. */
export function deriveInvoiceStatus(
  invoice: Pick<Invoice, 'paidAt' | 'dueDate'>,
  today: string
): InvoiceStatus {
  if (invoice.paidAt !== null) return 'paid';
  return today > invoice.dueDate ? 'overdue' : 'open';
}

/**
 * `R$ 1.024,10` in every language, as the slip and the bank's app print it.
 * Hermes's Intl.NumberFormat depends on the OS version, so it is not used.
 */
export function formatAmount(amountCents: number): string {
  const reais = String(Math.floor(amountCents / 100));
  const cents = String(amountCents % 100).padStart(2, '0');
  return `R$ ${reais.replace(/\B(?=(\d{3})+$)/g, '.')},${cents}`;
}
