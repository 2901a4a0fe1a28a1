export function useInvoiceSync(): void {}
