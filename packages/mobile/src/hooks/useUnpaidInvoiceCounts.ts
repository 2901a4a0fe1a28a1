export function useUnpaidInvoiceCounts(): {
  openCount: number;
  overdueCount: number;
} {
  return { openCount: 0, overdueCount: 0 };
}
