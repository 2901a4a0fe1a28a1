// The passenger's invoices, with the status that they have today.

import { deriveInvoiceStatus, type Invoice } from '@vaivem/shared';
import { useMemo } from 'react';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { invoicesResource } from '../../services/invoices';
import { useResource, type ResourceState } from '../common/useResource';

export function useInvoices(): ResourceState<Invoice[]> {
  const resource = useResource(invoicesResource);
  const { today } = useTimeFormat();
  // No event announces midnight, and a cached response can be days old.
  const data = useMemo(
    () =>
      resource.data?.map(invoice => ({
        ...invoice,
        status: deriveInvoiceStatus(invoice, today),
      })),
    [resource.data, today]
  );
  return { ...resource, data };
}

export function useInvoice(invoiceId: string): ResourceState<Invoice> {
  const resource = useInvoices();
  const data = resource.data?.find(invoice => invoice.id === invoiceId);
  const failure = resource.data && !data ? 'notFound' : resource.failure;
  return { ...resource, data, failure };
}
