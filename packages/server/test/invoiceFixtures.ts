// Valid invoices for server and browser tests.

import { randomUUID } from 'node:crypto';
import type { StaffInvoice } from '@vaivem/shared';
import { createSamplePixCode } from '../../../dev/slips/samplePixCode';
import type { InvoiceInput } from '../src/services/invoices/invoiceInput';
import { getOperatorNow } from '../src/services/operator/operatorTime';
import { createUniqueEmail, type TestServer } from './testServer';

type InvoiceOverrides = Partial<InvoiceInput> & { dueInDays?: number };

export function buildInvoiceInput(
  server: TestServer,
  { dueInDays = 10, amountCents = 68900, ...overrides }: InvoiceOverrides = {}
): InvoiceInput {
  const dueTime = getOperatorNow(server.context).plus({ days: dueInDays });
  return {
    reference: randomUUID().slice(0, 13),
    email: createUniqueEmail(),
    month: '2027-01',
    amountCents,
    dueDate: dueTime.toFormat('yyyy-MM-dd'),
    pixCode: createSamplePixCode(amountCents),
    slipUrl: 'https://slips.example.com/1',
    ...overrides,
  };
}

export async function createTestInvoice(
  server: TestServer,
  overrides?: InvoiceOverrides
): Promise<StaffInvoice> {
  const { reference, ...body } = buildInvoiceInput(server, overrides);
  const response = await server.staff
    .put(`/staff/invoices/${encodeURIComponent(reference)}`)
    .send(body)
    .expect(200);
  return response.body;
}

export async function setTestInvoiceStatus(
  server: TestServer,
  { reference }: { reference: string },
  status: 'paid' | 'open'
): Promise<StaffInvoice> {
  const response = await server.staff
    .patch(`/staff/invoices/${reference}`)
    .send({ status })
    .expect(200);
  return response.body;
}
