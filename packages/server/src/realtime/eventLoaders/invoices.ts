// `invoice.updated` goes to the invoice's owner alone.

import { invoiceSchema } from '@vaivem/shared';
import { listInvoicesById } from '../../services/invoices/invoiceQueries';
import type { EventLoader } from './eventLoader';

export const loadInvoiceEvents: EventLoader = async (context, ids) => {
  const invoices = await listInvoicesById(context, ids);
  return {
    privateEvents: invoices.flatMap(invoice => {
      if (invoice.userId === null) return [];
      // Parsing strips the fields that only staff see.
      const data = invoiceSchema.parse(invoice);
      return {
        userId: invoice.userId,
        event: { type: 'invoice.updated', data },
      };
    }),
  };
};
