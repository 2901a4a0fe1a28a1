import { applyInvoiceUpdate, invoicesResource } from '../invoices';
import { ResourceCache } from '../resourceCache';

const OPEN_INVOICE = { id: 'january', version: 1, paidAt: null };
const PAID_INVOICE = {
  id: 'january',
  version: 2,
  paidAt: '2027-01-08T09:00:00Z',
};

let cache: ResourceCache;

/** The server's response always holds `OPEN_INVOICE`. */
function fetchInvoices() {
  return cache.queryClient.fetchQuery({
    ...cache.getQueryOptions(invoicesResource),
    staleTime: 0,
  });
}

beforeEach(async () => {
  cache = new ResourceCache(
    { get: async () => ({ items: [OPEN_INVOICE] }) },
    { readResponse: () => undefined, scheduleWrite: () => undefined }
  );
  await fetchInvoices();
});

afterEach(() => cache.queryClient.clear());

test('a slow response does not undo a payment', async () => {
  applyInvoiceUpdate(cache, PAID_INVOICE);
  expect(await fetchInvoices()).toEqual([PAID_INVOICE]);
});

test('a late event does not undo a payment', () => {
  applyInvoiceUpdate(cache, PAID_INVOICE);
  applyInvoiceUpdate(cache, OPEN_INVOICE);
  expect(cache.getData(invoicesResource)).toEqual([PAID_INVOICE]);
});

test('a repeated event reports the payment once', () => {
  expect(applyInvoiceUpdate(cache, PAID_INVOICE).isNewlyPaid).toBe(true);
  expect(applyInvoiceUpdate(cache, PAID_INVOICE).isNewlyPaid).toBe(false);
});
