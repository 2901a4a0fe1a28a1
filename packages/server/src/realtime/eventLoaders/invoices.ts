import type { EventLoader } from './eventLoader';

export const loadInvoiceEvents: EventLoader = async () => ({});
