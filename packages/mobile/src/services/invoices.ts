// The passenger's invoices. One response holds them all, so every invoice and
// its Pix code is available offline.

import { invoiceListSchema, type Invoice } from '@vaivem/shared';
import type { Resource } from './resource';
import type { ResourceCache } from './resourceCache';

export const invoicesResource: Resource<Invoice[]> = {
  key: ['/invoices'],
  schema: invoiceListSchema.shape.items,
  async fetch({ api, versions }) {
    const { items } = await api.get('/invoices', invoiceListSchema);
    return items.map(invoice => versions.resolveLatest(invoice));
  },
};

/** Applies an `invoice.updated` event to the cached list. */
export function applyInvoiceUpdate(
  cache: ResourceCache,
  update: Invoice
): { isNewlyPaid: boolean } {
  const latest = cache.versions.resolveLatest(update);
  const previous = cache
    .getData(invoicesResource)
    ?.find(invoice => invoice.id === latest.id);

  if (!previous) {
    // Appending would not last: a response in flight may lack the new invoice.
    void cache.invalidate(invoicesResource.key);
    return { isNewlyPaid: false };
  }

  cache.patchData<Invoice[]>(invoicesResource.key, invoices =>
    invoices.map(invoice => (invoice.id === latest.id ? latest : invoice))
  );
  return { isNewlyPaid: previous.paidAt === null && latest.paidAt !== null };
}
