// Counts unpaid invoices. An overdue invoice is not counted as open.

import { useInvoices } from './useInvoices';

interface UnpaidInvoiceCounts {
  openCount: number;
  overdueCount: number;
}

export function useUnpaidInvoiceCounts(): UnpaidInvoiceCounts {
  const invoices = useInvoices().data ?? [];
  return {
    openCount: invoices.filter(({ status }) => status === 'open').length,
    overdueCount: invoices.filter(({ status }) => status === 'overdue').length,
  };
}
